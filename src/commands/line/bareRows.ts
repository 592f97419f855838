import { isBarePhoneNumber } from '../../domain/addresses/phoneNumber';
import { readWebAddress } from '../../domain/addresses/webAddress';
import { isSum } from '../../domain/calc/calculate';
import { plainText } from '../../domain/plainText';
import type { Launcher } from '../../runtime/core/context';
import { report } from '../../runtime/prompt/output';
import { placeCall } from '../../runtime/utilities/telephone';
import { openUrl } from '../../runtime/web';
import { printResult, readSum } from '../utilities/calc';
import type { Suggestion } from './suggestion';

/** A line that is itself a phone number, a sum or a web address. */
export function bareRows(launcher: Launcher, text: string): Suggestion[] {
  // Nearly every line is a few letters of an app's name.
  if (/^[a-z ]*$/i.test(text)) return [];
  const url = readWebAddress(text);
  if (url) return [{ text: `open ${url}`, run: () => report(launcher, openUrl(launcher, url)) }];

  const plain = plainText(text);
  const isEmergency = /^\d{3}$/.test(plain) && launcher.ports.device.isEmergencyNumber(plain);
  if (!isEmergency && !isBarePhoneNumber(text)) return sumRows(launcher, text);
  const call = { text: `call ${text}`, run: () => report(launcher, placeCall(launcher, text)) };
  return /^[\d-]+$/.test(plain) ? [call, ...sumRows(launcher, text)] : [call];
}

function sumRows(launcher: Launcher, text: string): Suggestion[] {
  if (!isSum(text, launcher.ports.clock.formats())) return [];
  const sum = readSum(launcher, text);
  return [{ text: sum.shown, echoes: true, run: () => printResult(launcher, sum.value) }];
}
