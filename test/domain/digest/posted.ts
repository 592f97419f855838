export function posted(fields = {}) {
  return {
    key: 'chat|1',
    packageName: 'org.example.chat',
    profileId: 0,
    postedAtMs: 1000,
    title: 'Ann',
    text: 'lunch?',
    bigText: null,
    textLines: [],
    messages: [],
    category: null,
    groupKey: null,
    isGroupSummary: false,
    isOngoing: false,
    isClearable: true,
    isForegroundService: false,
    hasMediaSession: false,
    hasFullScreenIntent: false,
    ...fields,
  };
}
