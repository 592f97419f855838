import { isEssential } from '../../../src/domain/digest/essentials';
import { isLiveCallOrAlarm } from '../../../src/domain/digest/live';
import { reasonToPass } from '../../../src/domain/digest/pass';
import { hasPassingWord, parsePassingWords } from '../../../src/domain/digest/words';
import { posted } from './posted';

const roles = {
  self: 'self',
  diallers: ['dialler'],
  emergency: ['alerts'],
  clocks: ['clock'],
  sms: ['sms'],
  calendars: ['calendar'],
  maps: ['maps'],
};
const filter = { roles, passingWords: ['school'], redactionText: 'Vertraulicher Inhalt verborgen' };
const ordinary = { profileKind: 'personal', isAllowed: false, hasLauncherIcon: true };
const said = (text) => ({ sender: 'Ann', text, sentAtMs: 1 });

describe('what passes', () => {
  test.each([
    [{ category: 'call' }, 'urgent'],
    [{ category: 'missed_call' }, 'urgent'],
    [{ category: 'alarm' }, 'urgent'],
    [{ hasFullScreenIntent: true }, 'urgent'],
    [{ packageName: 'dialler' }, 'urgent'],
    [{ packageName: 'clock' }, 'urgent'],
    [{ packageName: 'alerts' }, 'urgent'],
    [{ packageName: 'com.maker.cellbroadcastreceiver' }, 'urgent'],
    [{ isOngoing: true }, 'ongoing'],
    [{ isClearable: false }, 'ongoing'],
    [{ isForegroundService: true }, 'ongoing'],
    [{ hasMediaSession: true }, 'ongoing'],
    [{ category: 'navigation' }, 'ongoing'],
    [{ category: 'sys' }, 'system'],
    [{ packageName: 'self' }, 'system'],
    [{ title: null, text: ' ' }, 'unreadable'],
    [{ text: 'Vertraulicher Inhalt verborgen' }, 'redacted'],
    [{ text: 'Sensitive notification content hidden' }, 'redacted'],
    [{ messages: [said('Vertraulicher Inhalt verborgen'), said('hi')] }, 'redacted'],
    [{ title: 'Your code', text: 'It is 4829' }, 'code'],
    [{ bigText: 'Hello!\nYour code is 4829' }, 'code'],
    [{ messages: [said('School closes early'), said('ok')] }, 'word'],
    [{ title: 'School parents' }, 'word'],
    [{}, null],
    [{ title: null }, null],
    [{ text: null }, null],
    [{ category: 'msg' }, null],
  ])('%j: %s', (fields, reason) => {
    expect(reasonToPass(posted(fields), ordinary, filter)).toBe(reason);
  });

  test.each([
    [{ isAllowed: true }, 'allowed'],
    [{ profileKind: 'private' }, 'private'],
    [{ profileKind: null }, 'private'],
    [{ hasLauncherIcon: false }, 'system'],
    [{ profileKind: 'clone' }, null],
  ])('from a sender with %j: %s', (sender, reason) => {
    expect(reasonToPass(posted(), { ...ordinary, ...sender }, filter)).toBe(reason);
  });

  test('text past 10,000 characters or 50 lines is too long to store whole', () => {
    const reasonFor = (fields) =>
      reasonToPass(posted({ title: null, ...fields }), ordinary, filter);
    expect(reasonFor({ text: 'a'.repeat(10_000) })).toBeNull();
    expect(reasonFor({ text: 'a'.repeat(10_001) })).toBe('tooLong');
    expect(reasonFor({ messages: Array(50).fill(said('hi')) })).toBeNull();
    expect(reasonFor({ messages: Array(51).fill(said('hi')) })).toBe('tooLong');
  });
});

describe('words that always pass', () => {
  test.each([
    ['Zoë', 'ZOE is ill', true],
    ['mia', 'Mia’s bus is late', true],
    ['school', 'Preschool closes', true],
    ['day care', 'Day-care called', true],
    ['学校', '明天学校放假', true],
    ['🚨', 'come now 🚨', true],
    ['a.*', 'bcd', false],
    ['Ann', 'planning', false],
  ])('%s in %j: %s', (word, text, passes) => {
    expect(hasPassingWord(text, [word])).toBe(passes);
  });

  test('typed words are split, unquoted and counted once', () => {
    expect(parsePassingWords(' "school",Mia ， day  care,, MIA').value).toEqual([
      'school',
      'Mia',
      'day care',
    ]);
    expect(parsePassingWords(' , \u200b').reason).toBe('type a word');
    expect(parsePassingWords('a'.repeat(61)).reason).toBe('max 60 characters a word');
  });
});

test.each([
  ['sms', 'personal', true],
  ['calendar', 'personal', true],
  ['maps', 'clone', true],
  ['com.x8bit.bitwarden', 'personal', true],
  ['org.example.chat', 'work', true],
  ['org.example.chat', 'personal', false],
])('%s in the %s profile is essential: %s', (packageName, profileKind, essential) => {
  expect(isEssential(packageName, profileKind, roles)).toBe(essential);
});

test.each([
  [{ category: 'call', isOngoing: true }, true],
  [{ category: 'alarm', hasFullScreenIntent: true }, true],
  [{ isForegroundService: true, hasFullScreenIntent: true }, true],
  [{ category: 'missed_call' }, false],
  [{ category: 'alarm' }, false],
  [{ isOngoing: true }, false],
])('%j is a live call or alarm: %s', (fields, live) => {
  expect(isLiveCallOrAlarm(posted(fields))).toBe(live);
});
