import type { Launcher } from '../../runtime/core/context';
import type { Suggestion } from './suggestion';

/** A line that is itself a phone number, a sum or a web address. */
export function bareRows(_launcher: Launcher, _text: string): Suggestion[] {
  return [];
}
