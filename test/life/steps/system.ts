import { without } from 'es-toolkit/array';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { restorePro } from '../../../src/runtime/entitlement/paywall';
import { APPS, ORDINARY } from '../apps';
import type { Dice } from '../dice';
import type { World } from '../world';
import type { Actions } from './step';

export const PERMISSIONS = [
  'home',
  'usage',
  'listener',
  'accessibility',
  'post',
  'alarms',
] as const;

export const ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const CONDITIONS = ['airplaneMode', 'refusesBackgroundStarts', 'listenerStaysDead'];

const anyErrorMinutes = (dice: Dice) =>
  dice.chance(0.5) ? dice.upTo(30 * 24 * 60) : -dice.upTo(3 * 24 * 60);

function clockIn({ phone }: World, minutes: number) {
  return new Date(phone.inspect.trueMs() + minutes * MINUTE_MS).toISOString();
}

export const systemActions: Actions = {
  kill: { weight: 15, run: ({ phone }) => phone.kill() },
  update: { weight: 1, run: ({ phone }) => phone.system.updateLauncher() },
  forceStop: {
    weight: 1,
    endedBy: () => ['grant', 'accessibility'],
    run: ({ phone }) => phone.system.forceStop(),
  },
  reboot: {
    weight: 6,
    draw: (dice) => [
      dice.upTo(2000),
      dice.pick(['clean', 'flat']),
      dice.pick(['locked', 'unlocked']),
      dice.chance(0.15) ? anyErrorMinutes(dice) : null,
    ],
    async run(world, offMinutes, shutdown, screen, errorMinutes) {
      world.digest.note(world.marksInShade(), { mayGo: true });
      await world.phone.reboot({
        offMs: offMinutes * MINUTE_MS,
        clean: shutdown === 'clean',
        locked: screen === 'locked',
        clock: errorMinutes === null ? undefined : clockIn(world, offMinutes + errorMinutes),
      });
      world.time.noteReboot();
      if (shutdown === 'flat' || errorMinutes !== null) world.blocking.forgetUse();
    },
  },
  setClock: {
    weight: 6,
    draw: (dice) => [anyErrorMinutes(dice)],
    endedBy: () => ['setClock', 0],
    async run(world, errorMinutes) {
      await world.phone.setClock(clockIn(world, errorMinutes));
      world.blocking.forgetUse();
    },
  },
  setZone: {
    weight: 3,
    draw: (dice) => [dice.pick(ZONES)],
    async run(world, zone) {
      await world.phone.setZone(zone);
      world.blocking.forgetUse();
    },
  },
  uninstall: {
    weight: 4,
    draw: (dice) => [dice.pick(ORDINARY)],
    endedBy: (app) => ['install', app],
    async run(world, app) {
      const { phone, blocking, sessions, digest } = world;
      const { packageName, profile } = APPS[app];
      const itsLines = world.marksInShade((notification) => world.titleOf(notification) === app);
      digest.note(itsLines, { mayGo: true });
      await phone.uninstall(packageName, profile);
      sessions.doubt(app);
      blocking.release([app], ({ kind }) => kind === 'block' || kind === 'schedule');
      blocking.choices.group = without(blocking.choices.group, app);
      for (const rule of blocking.rules()) rule.apps = without(rule.apps, app);
      blocking.forgetUse();
    },
  },
  install: {
    weight: 0,
    run: async (world, app) => world.isInstalled(app) || world.phone.install(APPS[app]),
  },
  profile: {
    weight: 12,
    draw: (dice) => [dice.pick(['private', 'private', 'work']), 'locked'],
    endedBy: (kind) => ['profile', kind, 'open'],
    run: ({ phone }, kind, state) => phone.setProfile(kind, state),
  },
  revoke: {
    weight: 15,
    draw: (dice) => [dice.pick(PERMISSIONS)],
    endedBy: (permission) => ['grant', permission],
    run: ({ phone }, permission) => phone.revoke(permission),
  },
  grant: { weight: 0, run: ({ phone }, permission) => phone.grant(permission) },
  service: {
    weight: 12,
    draw: (dice) => [dice.pick(['listener', 'accessibility']), 'disconnect'],
    endedBy: (service) => ['service', service, 'connect'],
    run: ({ phone }, service, change) => phone.system[change](service),
  },
  channelsOff: {
    weight: 2,
    draw: (dice) => [[dice.pick(['sessions', 'digest', 'weekly'])]],
    endedBy: () => ['channelsOff', []],
    run: ({ phone }, channelsOff) => phone.set({ channelsOff }),
  },
  set: {
    weight: 18,
    draw: (dice) => [dice.chance(0.5) ? 'diskFull' : dice.pick(CONDITIONS), true],
    endedBy: (condition) => ['set', condition, false],
    run: ({ phone }, condition, holds) => phone.set({ [condition]: holds }),
  },
  store: {
    weight: 3,
    draw: (dice) => [dice.pick(['unreachable', 'hanging'])],
    endedBy: () => ['store', 'reachable'],
    run: ({ phone }, connection) => phone.store.set({ connection, offline: 'empty' }),
  },
  lapse: {
    weight: 2,
    endedBy: () => ['subscribe'],
    async run({ phone, blocking }) {
      await phone.store.lapse();
      blocking.notePro(false);
    },
  },
  subscribe: {
    weight: 1,
    async run(world) {
      await world.phone.store.setPurchase('purchased', { acknowledged: true });
      await world.tap(restorePro);
    },
  },
};
