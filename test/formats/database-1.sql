PRAGMA user_version = 1;
CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
INSERT INTO records VALUES ('values', 'summarisedSundays', '["2027-02-28"]');
INSERT INTO records VALUES ('values', 'clockAnchor', '{"steadyMs":1803892380000,"wallMs":1803892380000,"elapsedMs":4380000,"bootCount":1}');
INSERT INTO records VALUES ('values', 'entitlement', '{"standing":"purchased","owesAcknowledgement":false,"paidCheckedAtSteadyMs":1803891600000}');
INSERT INTO records VALUES ('values', 'rulesAwake', 'true');
INSERT INTO records VALUES ('values', 'onboarded', 'true');
INSERT INTO records VALUES ('pins', '0:com.google.android.apps.maps/com.google.android.apps.maps.MainActivity', '{"order":0}');
INSERT INTO records VALUES ('pins', '10:com.Slack/com.Slack.MainActivity', '{"order":1}');
INSERT INTO records VALUES ('pins', '0:com.google.android.apps.maps#home', '{"order":2}');
INSERT INTO records VALUES ('aliases', '0:com.instagram.android/com.instagram.android.MainActivity', '{"name":"ig"}');
INSERT INTO records VALUES ('choices', '0:com.reddit.frontpage', '{"hidden":false,"pauseSeconds":7,"notificationAllowed":null}');
INSERT INTO records VALUES ('choices', '0:com.ebay.mobile', '{"hidden":true,"pauseSeconds":0,"notificationAllowed":null}');
INSERT INTO records VALUES ('choices', '0:org.telegram.messenger', '{"hidden":false,"pauseSeconds":0,"notificationAllowed":true}');
INSERT INTO records VALUES ('groups', 'social', '{"apps":["0:com.instagram.android","0:com.zhiliaoapp.musically"]}');
INSERT INTO records VALUES ('schedules', '1', '{"subject":{"apps":[],"groups":["social"]},"days":[1,2,3,4,5],"startMinute":1320,"endMinute":420,"detachedStartWallMs":null}');
INSERT INTO records VALUES ('limits', '1', '{"subject":{"apps":["0:com.google.android.youtube"],"groups":[]},"timeMs":1800000,"opens":null}');
INSERT INTO records VALUES ('values', 'digestTimes', '[{"minuteOfDay":1080,"enabled":true}]');
INSERT INTO records VALUES ('values', 'shadeBeforeHolding', '{}');
INSERT INTO records VALUES ('values', 'digestPassedDates', '{"1080":["2027-02-28"]}');
INSERT INTO records VALUES ('values', 'passingWords', '["school"]');
INSERT INTO records VALUES ('values', 'scheme', '"amber"');
INSERT INTO records VALUES ('values', 'detoxApps', '["0:com.facebook.katana"]');
INSERT INTO records VALUES ('restrictions', '1', '{"kind":"detox","apps":["0:com.facebook.katana"],"endsAtSteadyMs":1806483600000,"ruleId":null,"sparedCopies":[]}');
INSERT INTO records VALUES ('restrictions', '2', '{"kind":"block","apps":["0:com.snapchat.android"],"endsAtSteadyMs":1804064400000,"ruleId":null}');
INSERT INTO records VALUES ('values', 'lastLaunchedApp', '"0:com.strava"');
INSERT INTO records VALUES ('launchDays', '2027-03-01', '{"opened":{"0:com.google.android.gm":1,"0:com.strava":1},"backedOut":{}}');
INSERT INTO records VALUES ('usageDays', '2027-03-01', '{"elapsedMs":775000,"totalMs":720000,"beforeSummaryMs":720000,"packages":{"com.google.android.gm":{"foregroundMs":720000,"opens":1},"com.strava":{"foregroundMs":0,"opens":1}}}');
INSERT INTO records VALUES ('values', 'usageCursor', '{"wallMs":1803892375000,"steadyMs":1803892375000,"foreground":{"open":[],"awaitingStop":[],"lastPackage":"app.textlauncher","resumedTwice":false}}');
INSERT INTO records VALUES ('values', 'swipeUpEntry', '"0:com.google.android.apps.maps/com.google.android.apps.maps.MainActivity"');
INSERT INTO records VALUES ('sessions', '0:com.strava', '{"entry":"0:com.strava/com.strava.MainActivity","publicTitle":"Strava","durationMs":14400000,"endsAtSteadyMs":1803906720000,"state":"running"}');
CREATE TABLE damaged_records (collection TEXT, id TEXT, json TEXT);
CREATE TABLE held (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL,
    groupKey TEXT,
    lastPostedAtMs INTEGER NOT NULL,
    announcedLines INTEGER NOT NULL,
    body TEXT NOT NULL
  );
INSERT INTO held VALUES (1, '0|com.whatsapp|#1', NULL, 1803892320000, 0, '{"profileId":0,"packageName":"com.whatsapp","postedAtMs":1803892320000,"lines":[{"from":"Lunch","text":"at the pier","atMs":1803892320000}],"latest":{"style":"plain","title":"Lunch","postedAtMs":1803892320000,"lines":[{"from":"Lunch","text":"at the pier","atMs":1803892320000}]}}');
CREATE INDEX heldByKey ON held (key);
CREATE INDEX heldByGroup ON held (groupKey, lastPostedAtMs)
    WHERE groupKey IS NOT NULL;
