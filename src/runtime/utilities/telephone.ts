import { dialledKeys, numberUri } from '../../domain/addresses/phoneNumber';
import { DONE, type Result, refuse } from '../../domain/result';
import { handOver } from '../apps/handOver';
import type { Launcher } from '../core/context';
import { isWorking } from '../permissions';

/** Dials if permitted, and otherwise fills the dialler. */
export function placeCall(launcher: Launcher, number: string): Result {
  const { device } = launcher.ports;
  const uri = numberUri('tel', number);
  const keys = dialledKeys(number);
  // Only the dialler may ring an emergency number, and only it understands codes such as *#06#.
  const needsDialler = device.isEmergencyNumber(keys) || /^[*#]/.test(keys);
  const mayDial = !needsDialler && isWorking(launcher, 'call');
  const opened =
    (mayDial && device.send({ action: 'android.intent.action.CALL', uri })) ||
    device.send({ action: 'android.intent.action.DIAL', uri });
  return opened ? DONE : refuse('no phone app');
}

/** Google Play reserves sending for the SMS app, so the user presses send there. */
export function draftMessage(launcher: Launcher, number: string, message: string): Result {
  return handOver(launcher, 'sms', {
    action: 'android.intent.action.SENDTO',
    uri: numberUri('smsto', number),
    extras: message ? { sms_body: message } : {},
  });
}
