import { faultsOf } from '../../../src/runtime/core/faults';
import { alarmIsSet } from './alarm';
import { digestsAlertOnce, remindersAlertOnce } from './alerts';
import { noDetoxEndsEarly, noRestrictedAppInFront, nothingVitalBlocked } from './blocking';
import type { Invariant } from './invariant';
import { noNotificationLost } from './notifications';
import { nothingPrivateShows } from './privacy';
import { noDayExceedsItsTime } from './screenTime';
import { storageStaysBounded } from './storage';

const noUnexpectedFault: Invariant = ({ phone }, check) => {
  const faults = phone.app ? faultsOf(phone.app) : [];
  if (faults.length === 0) return;
  const fault = faults.find(
    ({ where, error }) => where !== 'saving' || error.message !== 'database or disk is full',
  );
  check('only a full disk is recorded', !fault, fault && `${fault.where}: ${fault.error.stack}`);
};

/** In order: the check of digests goes by where the first one found each line. */
export const INVARIANTS: Record<string, Invariant> = {
  'no notification is lost': noNotificationLost,
  'no restricted app stays in front': noRestrictedAppInFront,
  'nothing vital is blocked': nothingVitalBlocked,
  'no detox ends early': noDetoxEndsEarly,
  'each reminder alerts once': remindersAlertOnce,
  'each digest alerts once': digestsAlertOnce,
  'no day exceeds its elapsed time': noDayExceedsItsTime,
  'nothing private shows while locked': nothingPrivateShows,
  'an alarm is set for the next deadline': alarmIsSet,
  'storage stays bounded': storageStaysBounded,
  'no unexpected fault is recorded': noUnexpectedFault,
};
