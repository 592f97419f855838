import initSqlJs from 'sql.js';
import { INVARIANTS } from './invariants/invariants';
import { live } from './live';
import { planLife } from './plan';
import { describeFailure, shrink } from './shrink';

test('every invariant holds through short lives, and each has something to check', async () => {
  const sql = await initSqlJs();
  const tally = {};
  for (const seed of [1, 2, 3, 4, 5]) {
    const life = planLife(seed, 10);
    const failure = await live(sql, life, tally);
    if (failure) throw new Error(describeFailure(await shrink(sql, life, failure)));
  }
  expect(Object.keys(INVARIANTS).filter((name) => Object.keys(tally[name]).length === 0)).toEqual(
    [],
  );
}, 120_000);

test('a life goes the same way again, also from the JSON that a failure prints', async () => {
  const sql = await initSqlJs();
  const life = planLife(5, 3);
  const [first, second] = [{}, {}];
  await live(sql, life, first);
  await live(sql, JSON.parse(JSON.stringify(life)), second);
  expect(second).toEqual(first);
}, 30_000);
