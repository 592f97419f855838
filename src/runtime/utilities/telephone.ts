import { dialledKeys, numberUri } from '../../domain/addresses/phoneNumber';
import type { AppKey } from '../../domain/apps/keys';
import { DONE, type Result, refuse } from '../../domain/result';
import { allApps } from '../apps/catalog';
import { rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';
import { isWorking } from '../permissions';
import { isBlocked } from '../restrictions/gate';
import { showOverlay } from '../screen/overlay';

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
  const app = smsApp(launcher);
  if (app && isBlocked(launcher, app)) {
    showOverlay(launcher, { kind: 'block', app });
    return DONE;
  }
  const opened = launcher.ports.device.send({
    action: 'android.intent.action.SENDTO',
    uri: numberUri('smsto', number),
    extras: message ? { sms_body: message } : {},
  });
  return opened ? DONE : refuse('no messaging app');
}

function smsApp(launcher: Launcher): AppKey | undefined {
  const { sms } = rolesOf(launcher);
  return allApps(launcher).find(
    ({ profileKind, packageName }) => profileKind === 'personal' && sms.includes(packageName),
  )?.app;
}
