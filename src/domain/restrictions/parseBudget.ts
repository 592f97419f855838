import { plainPhrase } from '../plainText';
import { ok, type Result, refuse } from '../result';
import { checkDuration } from '../sessions/lengths';
import { parseDuration } from '../time/parseDuration';
import { parseNumberWords } from '../time/parseNumberWords';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { Budget } from './limits';

const MAX_TIME_MS = 23 * HOUR_MS;
const MAX_OPENS = 999;
const FILLER = /^to |( (a|per|each) day| ?\/ ?day| daily)$/g;
const OPENS = /(?:^|,? (?:and )?)(\d+) ?(?:opens?|times?|x)(?:$|,? (?:and )?)/;

/** Reads "30m", "5 opens" or both, and gives only the measures named. Null for any other text. */
export function parseBudget(text: string): Result<Partial<Budget>> | null {
  const phrase = parseNumberWords(plainPhrase(text).replace(FILLER, ''));
  const count = OPENS.exec(phrase)?.[1];
  const time = phrase.replace(OPENS, '');
  const timeMs = time || !count ? parseDuration(time) : undefined;
  if (timeMs === null) return null;

  const opens = count === undefined ? undefined : Number(count);
  if (opens === 0) return refuse('min 1 open');
  if (opens && opens > MAX_OPENS) return refuse(`max ${MAX_OPENS} opens`);
  if (timeMs === undefined) return ok({ opens });
  const checked = checkDuration(timeMs, MINUTE_MS, MAX_TIME_MS);
  return checked.ok ? ok(opens ? { timeMs, opens } : { timeMs }) : checked;
}
