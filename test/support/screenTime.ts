import { MINUTE_MS } from '../../src/domain/time/units';
import type { User } from './user';

/** Opens an app from outside the launcher, stays there, and comes home. */
export async function spend({ phone }: User, packageName: string, minutes: number) {
  await phone.open(packageName);
  await phone.advance(minutes * MINUTE_MS);
  await phone.home();
}
