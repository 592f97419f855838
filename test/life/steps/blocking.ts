import { difference, intersection, union, without } from 'es-toolkit/array';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { confirmCountdown } from '../../../src/runtime/screen/overlay';
import { GROUP, ORDINARY, TITLES, VITAL } from '../apps';
import { WEEKDAYS } from '../model/blocking';
import { outcomeOf, type World } from '../world';
import { type Actions, anyMinuteOfDay, anyTarget, asTyped } from './step';

/** Types the line, and sits out the countdown if there is one. */
function loosen(world: World, line: string) {
  return world.repliesTo(async () => {
    if (!(await world.type(line)) || world.user.overlay()?.kind !== 'countdown') return;
    await world.user.waitSeconds(10);
    await world.tap(confirmCountdown);
  });
}

export const blockingActions: Actions = {
  block: {
    weight: 10,
    atPrompt: true,
    draw: (dice) => [dice.chance(0.1) ? dice.pick(VITAL) : anyTarget(dice), dice.upTo(500) * 10],
    async run(world, target, minutes) {
      const { blocking } = world;
      const replies = await world.type(`block ${target} ${minutes}m`);
      if (outcomeOf(replies, / blocked (until|at)/) !== 'done') return;
      blocking.close('block', blocking.appsOf(target), minutes * MINUTE_MS);
    },
  },
  unblock: {
    weight: 4,
    atPrompt: true,
    draw: (dice) => [anyTarget(dice)],
    async run(world, target) {
      const apps = target === GROUP ? TITLES : [target];
      await loosen(world, `unblock ${target}`);
      world.blocking.doubtWindows();
      world.blocking.release(apps, ({ kind }) => kind === 'block' || kind === 'schedule');
    },
  },
  focus: {
    weight: 8,
    atPrompt: true,
    draw: (dice) => [dice.between(1, 240)],
    async run(world, minutes) {
      const replies = await world.type(`focus ${minutes}`);
      if (outcomeOf(replies, /^focus until/) === 'done') world.blocking.focus(minutes * MINUTE_MS);
    },
  },
  focusOff: {
    weight: 2,
    atPrompt: true,
    async run(world) {
      if (outcomeOf(await loosen(world, 'focus off'), /^focus ended/) === 'refused') return;
      world.blocking.release(TITLES, ({ kind }) => kind === 'focus');
    },
  },
  detox: {
    weight: 6,
    atPrompt: true,
    draw: (dice) => [dice.pick(ORDINARY), dice.upTo(12)],
    async run(world, app, days) {
      await world.type(`detox add ${app}`);
      const [question = ''] = (await world.type(`detox ${days}d`)) ?? [];
      const named = /^close (.+) until/.exec(question)?.[1].split(', ');
      if (!named) return;
      if (outcomeOf(await world.type('yes'), /^detox .+ left/) !== 'done') return;
      world.blocking.close('detox', intersection(named, TITLES), days * DAY_MS);
    },
  },
  detoxRemove: {
    weight: 5,
    atPrompt: true,
    draw: (dice) => [anyTarget(dice)],
    run: (world, target) => world.type(`detox remove ${target}`),
  },
  schedule: {
    weight: 8,
    atPrompt: true,
    draw: (dice) => [
      anyTarget(dice),
      anyMinuteOfDay(dice),
      anyMinuteOfDay(dice),
      dice.pick(Object.keys(WEEKDAYS)),
    ],
    async run(world, target, startMinute, endMinute, days) {
      const { blocking } = world;
      const hours = `${asTyped(startMinute)}-${asTyped(endMinute)} ${days}`;
      const replies = await world.type(`schedule ${target} ${hours}`);
      if (outcomeOf(replies, / blocked \d/) !== 'done') return;
      const when = { hours, startMinute, endMinute, days, looseDays: new Set<number>() };
      blocking.choices.schedules.push({ ...blocking.ruleFor(target), ...when });
    },
  },
  scheduleRemove: {
    weight: 3,
    atPrompt: true,
    draw: (dice) => [dice.between(1, 3)],
    async run(world, number) {
      const { blocking } = world;
      const listed = (await world.type('schedule'))?.find((line) => line.startsWith(`${number}. `));
      if (!listed) return;
      const replies = await loosen(world, `schedule remove ${number}`);
      if (outcomeOf(replies, /^removed/) === 'refused') return;
      const isIt = ({ hours }: { hours?: string }) => listed.includes(hours);
      blocking.choices.schedules = blocking.choices.schedules.filter((each) => !isIt(each));
      blocking.release(TITLES, isIt);
    },
  },
  limit: {
    weight: 9,
    atPrompt: true,
    draw: (dice) => [
      anyTarget(dice),
      dice.pick([dice.upTo(180), dice.upTo(180), '3 opens', 'off']),
    ],
    async run(world, target, budget) {
      const { choices } = world.blocking;
      const isTime = typeof budget === 'number';
      const replies = await loosen(world, `limit ${target} ${budget}${isTime ? 'm' : ''}`);
      const outcome = outcomeOf(replies, budget === 'off' ? /^no limit on/ : / a day$/);
      if (outcome === 'refused' || budget === '3 opens') return;
      choices.limits = choices.limits.filter((limit) => ![target, null].includes(limit.target));
      if (isTime && outcome === 'done') {
        choices.limits.push({ ...world.blocking.ruleFor(target), minutes: budget });
      }
    },
  },
  group: {
    weight: 4,
    atPrompt: true,
    draw: (dice) => [union([dice.pick(ORDINARY), dice.pick(ORDINARY)], [dice.pick(TITLES)])],
    async run(world, apps) {
      const { blocking } = world;
      const { choices } = blocking;
      const outcome = outcomeOf(await world.type(`group ${GROUP} ${apps.join(', ')}`), /^social:/);
      if (outcome === 'refused') return;
      const schedules = choices.schedules.filter(({ target }) => target === GROUP);
      const losesAnApp = difference(blocking.ruleFor(GROUP).apps, apps).length > 0;
      if (outcome === 'done' && losesAnApp) blocking.keepWindows(schedules);
      else blocking.doubtWindows(schedules);
      choices.group = intersection(apps, outcome === 'done' ? ORDINARY : choices.group);
      for (const rule of blocking.rules().filter(({ target }) => target === GROUP)) {
        // A rule whose group was once empty has been deleted.
        if (rule.apps.length > 0) Object.assign(rule, blocking.ruleFor(GROUP));
      }
    },
  },
  ungroup: {
    weight: 1,
    atPrompt: true,
    async run(world) {
      const outcome = outcomeOf(await world.type(`ungroup ${GROUP}`), /^removed/);
      if (outcome === 'refused') return;
      world.blocking.choices.group = [];
      for (const rule of world.blocking.rules().filter(({ target }) => target === GROUP)) {
        Object.assign(rule, { target: null, apps: outcome === 'done' ? rule.apps : [] });
      }
    },
  },
  allow: {
    weight: 5,
    atPrompt: true,
    draw: (dice) => [dice.pick(ORDINARY), dice.chance(0.35)],
    async run(world, app, isAllowed) {
      const { choices } = world.blocking;
      const replies = await world.type(`${isAllowed ? 'allow' : 'hold'} ${app}`);
      if (isAllowed) choices.mayBeAllowed = union(choices.mayBeAllowed, [app]);
      else if (outcomeOf(replies, /^holding/) === 'done') {
        choices.mayBeAllowed = without(choices.mayBeAllowed, app);
      }
    },
  },
};
