import { suggest } from '../../../src/commands/line/suggest';
import { aliasesOf } from '../../../src/runtime/apps/aliases';
import { allApps } from '../../../src/runtime/apps/catalog';
import { groupsOf } from '../../../src/runtime/apps/groups';
import { pinsOf } from '../../../src/runtime/apps/pins';
import { earlierLines, outputLines } from '../../../src/runtime/prompt/output';
import { detoxApps } from '../../../src/runtime/restrictions/detox';
import { overlayOf } from '../../../src/runtime/screen/overlay';
import { statusOf } from '../../../src/runtime/status';
import type { Invariant } from './invariant';

/** The labels are part of the packages' names and of the aliases too. */
const PRIVATE = /tinder|daylio|\[p\]/i;

const HALF_TYPED = [
  'tin',
  'dayl',
  'my',
  'stop ',
  'unblock ',
  'unpin ',
  'unalias ',
  'detox remove ',
];

export const nothingPrivateShows: Invariant = (world, check) => {
  const { history, phone } = world;
  if (!world.isPrivateLocked()) return;
  const look = (what: string, shown: unknown) => {
    const text = JSON.stringify(shown);
    const at = text.search(PRIVATE);
    check(what, at < 0, text.slice(Math.max(0, at - 80), at + 80));
  };

  const notices = phone.inspect.notices().map(({ title, text }) => [title, text]);
  if (notices.length > 0) look('in notices', notices);
  if (history.called('files.save')) look('in an export', phone.inspect.savedFiles().at(-1));

  const launcher = phone.app;
  if (!launcher || phone.inspect.front() !== 'launcher') return;
  const home = [outputLines, earlierLines, pinsOf, statusOf, overlayOf];
  look(
    'on the home screen',
    home.map((read) => read(launcher)),
  );
  const settings = [allApps, aliasesOf, groupsOf, detoxApps];
  look(
    'in settings',
    settings.map((read) => [...read(launcher)]),
  );
  look('in suggestions', suggest(launcher, HALF_TYPED[history.moment % HALF_TYPED.length]));
};
