import { readFileSync } from 'node:fs';
import { COMMANDS_PAGE_PATH, commandsPage } from '../../scripts/commandsPage';
import { suggest } from '../../src/commands/line/suggest';
import { COMMANDS } from '../../src/commands/registry';
import { start } from '../support/start';

const MISREAD =
  /^(usage:|no (app|alias|group|command|contact):|permission needed|Pro feature|something went wrong|search: )/;

test('every example in the help is understood and carried out', async () => {
  const user = await start({
    pro: true,
    granted: ['usage', 'listener', 'accessibility', 'post', 'alarms', 'contacts', 'call'],
  });
  for (const example of COMMANDS.flatMap((command) => command.examples)) {
    await user.phone.unlock();
    await user.phone.home();
    const said = [suggest(user.launcher, example)[0].text, ...(await user.run(example))];
    expect([example, said.filter((text) => MISREAD.test(text))]).toEqual([example, []]);
  }
});

test('every command has an example of its own, and a name of its own', () => {
  const lacking = COMMANDS.filter(
    ({ name, examples }) => !examples.some((line) => line.startsWith(name)),
  );
  expect(lacking).toEqual([]);
  expect(new Set(COMMANDS.map(({ name }) => name)).size).toBe(COMMANDS.length);
});

test('the manual lists the commands as they are; if not, run `npm run docs`', () => {
  expect(readFileSync(COMMANDS_PAGE_PATH, 'utf8')).toBe(commandsPage());
});
