import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { heldItems } from '../../src/runtime/digest/items';
import { start } from '../support/start';

// The files beside this one are what released versions wrote. They never change.
const read = (name: string) => readFileSync(join(__dirname, name), 'utf8');

const AN_HOUR_LATER = {
  now: '2027-03-01T10:12',
  granted: ['usage', 'listener', 'post', 'accessibility'],
};

async function expectTheReleasedChoices(user) {
  const { version: _, screenTime, ...choices } = JSON.parse(read('export-1.json'));
  await user.run('export');
  const current = JSON.parse(user.phone.inspect.savedFiles()[0].text);
  expect(current).toMatchObject(choices);
  expect(current.screenTime['2027-03-01'].packages).toEqual(screenTime['2027-03-01'].packages);
}

test('a database of format 1 opens whole', async () => {
  const user = await start({ ...AN_HOUR_LATER, conditions: { airplaneMode: true } });
  const released = new (await initSqlJs()).Database().run(read('database-1.sql'));
  await user.phone.reboot();
  user.phone.faults.replaceDatabase(released.export());
  await user.phone.home();

  expect(user.output()).toEqual([]);
  await expectTheReleasedChoices(user);
  expect(JSON.stringify(heldItems(user.launcher))).toContain('at the pier');
  expect((await user.run('status')).slice(0, 3)).toEqual([
    'detox 30 days left',
    'block 1d 23h left',
    'Strava 3h left',
  ]);
  expect(await user.run('focus 25')).not.toContain('Pro feature');
});

test('an export of version 1 imports whole', async () => {
  const user = await start({
    ...AN_HOUR_LATER,
    conditions: { fileToPick: { text: read('export-1.json') } },
  });
  await user.runAll('import', 'yes');
  await expectTheReleasedChoices(user);
});
