import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { MAX_DIGEST_TIMES } from '../../domain/digest/slots';
import { type Result, refuse } from '../../domain/result';
import type { DigestTime } from '../../store/schema/digest';
import type { Launcher } from '../core/context';
import { save } from '../core/save';

/** Earliest first. */
export function digestTimes(launcher: Launcher): readonly DigestTime[] {
  return launcher.store.values.digestTimes.get();
}

export function isDigestOn(launcher: Launcher): boolean {
  return digestTimes(launcher).some((time) => time.enabled);
}

/** Adds these minutes of the day to the digest times, or switches them if they are there. */
export function setDigestTimes(
  launcher: Launcher,
  minutes: readonly number[],
  enabled: boolean = true,
): Result {
  const times = [
    ...digestTimes(launcher).filter((time) => !minutes.includes(time.minuteOfDay)),
    ...uniq(minutes).map((minuteOfDay) => ({ minuteOfDay, enabled })),
  ];
  if (times.length > MAX_DIGEST_TIMES) return refuse(`max ${MAX_DIGEST_TIMES} digest times`);
  return saveTimes(launcher, sortBy(times, ['minuteOfDay']));
}

export function removeDigestTime(launcher: Launcher, minuteOfDay: number): Result {
  const others = digestTimes(launcher).filter((time) => time.minuteOfDay !== minuteOfDay);
  return saveTimes(launcher, others);
}

function saveTimes(launcher: Launcher, times: DigestTime[]): Result {
  return save(launcher, () => launcher.store.values.digestTimes.set(times));
}
