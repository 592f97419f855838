import { union } from 'es-toolkit/array';
import { cloneDeep } from 'es-toolkit/object';
import { aliasFor, ORDINARY, TITLES } from '../apps';
import { outcomeOf, type World } from '../world';
import { noteDigestTimes } from './notifications';
import { type Actions, anyTarget } from './step';

const LISTS = ['apps', 'apps hidden', 'alias', 'group', 'schedule', 'limit', 'status', 'digest'];
const OTHERS = ['stats', 'week', 'private', 'private lock', 'work on', 'detox off', 'lock', '2+2'];

/** After a kill the user cannot tell which rules stand. */
function doubtRules({ blocking }: World) {
  Object.assign(blocking.choices, { schedules: [], limits: [], group: [] });
  blocking.forgetUse();
}

export const dataActions: Actions = {
  type: {
    weight: 25,
    atPrompt: true,
    draw: (dice) => [dice.pick([...LISTS, ...OTHERS])],
    run: (world, line) => world.type(line),
  },
  typeAbout: {
    weight: 10,
    atPrompt: true,
    draw: (dice) => [
      dice.pick(['pin', 'pin', 'unpin', 'hide', 'unhide', 'stats']),
      anyTarget(dice),
    ],
    run: (world, command, target) => world.type(`${command} ${target}`),
  },
  alias: {
    weight: 3,
    atPrompt: true,
    draw: (dice) => [dice.pick(ORDINARY)],
    run: (world, app) => world.type(`alias ${aliasFor(app)} ${app}`),
  },
  export: {
    weight: 3,
    atPrompt: true,
    async run(world) {
      const { blocking, digest, phone } = world;
      if (outcomeOf(await world.type('export'), /^saved/) !== 'done') return;
      world.backup = {
        text: phone.inspect.savedFiles().at(-1).text,
        choices: cloneDeep(blocking.choices),
        digestMinutes: [...digest.slots.keys()],
      };
    },
  },
  import: {
    weight: 2,
    atPrompt: true,
    async run(world) {
      const { backup, blocking, history, phone } = world;
      if (!backup) return;
      await phone.set({ fileToPick: { text: backup.text } });
      if (outcomeOf(await world.type('import'), /will replace/) !== 'done') return;
      const outcome = outcomeOf(await world.type('yes'), /^imported/);
      if (outcome === 'refused') return;
      noteDigestTimes(world, outcome, backup.digestMinutes);
      const mayBeAllowed = union(blocking.choices.mayBeAllowed, backup.choices.mayBeAllowed);
      if (outcome === 'done') blocking.keepWindows();
      doubtRules(world);
      const imported = outcome === 'done' ? cloneDeep(backup.choices) : {};
      Object.assign(blocking.choices, imported, { mayBeAllowed });
      history.isImportWaiting = true;
    },
  },
  reset: {
    weight: 1.5,
    atPrompt: true,
    async run(world) {
      const { blocking, digest, history, sessions } = world;
      if (outcomeOf(await world.type('reset'), /to confirm/) !== 'done') return;
      const outcome = outcomeOf(await world.type('reset'), /^everything erased/);
      if (outcome === 'refused') return;
      noteDigestTimes(world, outcome, []);
      digest.untoldDrops = 0;
      for (const line of digest.lines.values()) line.mayGo = line.heldId !== undefined;
      doubtRules(world);
      blocking.release(TITLES, ({ kind }) => kind !== 'detox');
      blocking.notePro(false);
      history.alertMoments.clear();
      if (outcome === 'done') sessions.stop(undefined);
      else sessions.doubt();
    },
  },
};
