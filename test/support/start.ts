import initSqlJs from 'sql.js';
import type { ResetOptions } from '../../dev/phone/setup';
import { faultsOf } from '../../src/runtime/core/faults';
import { User } from './user';

/** A Monday morning. */
const NOW = '2027-03-01T09:00';

const sql = initSqlJs();
let watched: User[] = [];

// The launcher contains its faults, so without this a test could pass over one.
afterEach(() => {
  const faults = watched.flatMap(({ phone }) => (phone.app ? faultsOf(phone.app) : []));
  watched = [];
  if (faults[0]) throw faults[0].error;
});

/** A fresh install past onboarding. Any fault fails the test, unless `expectFaults` is set. */
export async function start({
  expectFaults,
  ...options
}: ResetOptions & { expectFaults?: true } = {}) {
  const user = new User(await sql);
  await user.phone.reset({ now: NOW, ...options });
  if (!expectFaults) watched.push(user);
  return user;
}
