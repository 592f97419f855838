import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit/math';
import { mergeWith } from 'es-toolkit/object';
import initSqlJs from 'sql.js';
import { live, type Tally } from './live';
import { planLife } from './plan';
import { describeFailure, shrink } from './shrink';

/** Long enough for five weeks of screen time to fill up and be pruned. */
const DAYS_PER_LIFE = 50;

const { values: options } = parseArgs({
  options: {
    days: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    processes: { type: 'string', default: '2' },
    replay: { type: 'string' },
    serve: { type: 'boolean' },
  },
});

/** A child process lives the lives that it is sent. */
function serve() {
  const loading = initSqlJs();
  process.on('message', async ({ seed, days }) => {
    const sql = await loading;
    const life = planLife(seed, days);
    const tally = {};
    const failure = await live(sql, life, tally);
    if (failure) console.log(`Seed ${seed} broke "${failure.rule}". Shrinking...`);
    process.send({ tally, report: failure && describeFailure(await shrink(sql, life, failure)) });
  });
}

async function soak(totalDays: number) {
  const lives = range(0, totalDays, DAYS_PER_LIFE).map((day, index) => ({
    seed: Number(options.seed) + index,
    days: Math.min(DAYS_PER_LIFE, totalDays - day),
  }));
  const total: Tally = {};
  const reports: string[] = [];
  let livedDays = 0;

  async function employ() {
    const child = fork(process.argv[1], ['--serve']);
    child.on('exit', (code) => code === 0 || process.exit(1));
    while (lives.length > 0 && reports.length === 0) {
      const life = lives.shift();
      child.send(life);
      const [{ tally, report }] = await once(child, 'message');
      mergeWith(total, tally, (a = 0, b) => (typeof b === 'number' ? a + b : undefined));
      if (report) reports.push(report);
      else if ((livedDays += life.days) % 1000 === 0) console.log(`${livedDays} days`);
    }
    child.disconnect();
  }
  await Promise.all(range(Number(options.processes)).map(employ));
  if (reports.length > 0) return fail(reports.join('\n\n'));

  for (const [invariant, counts] of Object.entries(total)) {
    console.log(`\n${invariant}`);
    for (const what of Object.keys(counts).sort()) {
      console.log(`${String(counts[what]).padStart(10)}  ${what}`);
    }
  }
  console.log(`\nEvery invariant held for ${livedDays} days.`);
}

async function replay(life) {
  const failure = await live(await initSqlJs(), life);
  if (failure) fail(describeFailure({ life, failure }));
  else console.log('Every invariant held.');
}

function fail(report: string) {
  console.error(report);
  process.exitCode = 1;
}

const badOption = ['days', 'seed', 'processes'].find((name) => !/^[1-9]\d*$/.test(options[name]));
if (badOption) fail(`--${badOption} takes a whole number from 1`);
else if (options.serve) serve();
else if (options.replay) void replay(JSON.parse(options.replay));
else void soak(Number(options.days));
