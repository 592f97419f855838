import { readBattery } from '../../src/android/battery';
import { readContacts } from '../../src/android/contacts';
import { createFiles } from '../../src/android/files';
import { listen } from '../../src/android/voice';

describe('the battery', () => {
  const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

  test.each([
    [Math.fround(0.57), 'UNPLUGGED', { percent: 57, charging: false }],
    [0, 'CHARGING', { percent: 0, charging: true }],
    [1, 'FULL', { percent: 100, charging: true }],
    [0.8, 'NOT_CHARGING', { percent: 80, charging: false }],
    [-1, 'UNKNOWN', null],
  ])('at %d and %s is %j', async (batteryLevel, state, expected) => {
    const getPowerStateAsync = async () => ({ batteryLevel, batteryState: BatteryState[state] });
    expect(await readBattery({ BatteryState, getPowerStateAsync })).toEqual(expected);
  });
});

test('contacts keep their numbers as saved, and a company stands in for a name', async () => {
  const records = [
    {
      id: '1',
      fullName: 'Zoë',
      company: 'Acme',
      phones: [{ label: 'work', number: '(030) 12-34' }, { label: 'fax' }],
    },
    { id: '2', fullName: null, company: 'Taxi', phones: [{ number: '555' }] },
    { id: '3', fullName: 'No Phone', company: null, phones: null },
    { id: '4', fullName: '', company: null, phones: [{ number: '1' }] },
  ];
  const library = { ContactField: {}, Contact: { getAllDetails: async () => records } };
  expect(await readContacts(library)).toEqual([
    { id: '1', name: 'Zoë', numbers: [{ label: 'work', number: '(030) 12-34' }] },
    { id: '2', name: 'Taxi', numbers: [{ label: null, number: '555' }] },
    { id: '3', name: 'No Phone', numbers: [] },
  ]);
});

describe('voice', () => {
  const hear = (startActivityAsync) => listen({ ResultCode: { Success: -1 }, startActivityAsync });
  const results = (...texts) => ({ 'android.speech.extra.RESULTS': texts });

  test.each([
    [
      { resultCode: -1, extra: results('maps', 'naps') },
      { kind: 'heard', text: 'maps' },
    ],
    [{ resultCode: -1, extra: results() }, { kind: 'cancelled' }],
    [{ resultCode: -1 }, { kind: 'cancelled' }],
    [{ resultCode: 0, extra: results('maps') }, { kind: 'cancelled' }],
  ])('%j is %j', async (reply, expected) => {
    expect(await hear(async () => reply)).toEqual(expected);
  });

  test('tells a missing speech app from any other failure', async () => {
    const failWith = (message) => hear(() => Promise.reject(new Error(message)));
    expect(await failWith('android.content.ActivityNotFoundException: No Activity found')).toEqual({
      kind: 'noSpeechApp',
    });
    await expect(failWith('already started')).rejects.toThrow('already started');
  });
});

describe('files', () => {
  const URI = 'content://downloads/document/7';

  /** Like Android's, this document keeps whatever a write does not cover. */
  function choosing(document) {
    const asked = [];
    const picker = async (...request) => {
      asked.push(request);
      return document && URI;
    };
    function File(uri) {
      expect(uri).toBe(URI);
      return {
        size: document.text.length,
        text: async () => document.text,
        write(text) {
          if (document.isReadOnly) throw new Error('read-only');
          document.text = text + document.text.slice(text.length);
        },
        open(mode) {
          if (mode === 'wt') document.text = '';
          return { close() {} };
        },
      };
    }
    const library = async () => ({ File, FileMode: { Truncate: 'wt' } });
    return { asked, files: createFiles({ createDocument: picker, openDocument: picker }, library) };
  }

  test.each(['', '{"a longer":"export"}'])('a save replaces all of %j', async (text) => {
    const document = { text };
    const { asked, files } = choosing(document);
    expect(await files.save('a.json', '{}')).toBe(true);
    expect(asked).toEqual([['application/json', 'a.json']]);
    expect(document.text).toBe('{}');
  });

  test('a cancelled save is false, and a failed one rejects', async () => {
    expect(await choosing(null).files.save('a.json', '{}')).toBe(false);
    const { files } = choosing({ text: '', isReadOnly: true });
    await expect(files.save('a.json', '{}')).rejects.toThrow('read-only');
  });

  test('a picked file tells its size before it is read', async () => {
    const document = { text: 'at first' };
    const file = await choosing(document).files.pick();
    document.text = 'when read';
    expect([file.sizeBytes, await file.text()]).toEqual([8, 'when read']);
    expect(await choosing(null).files.pick()).toBeNull();
  });
});
