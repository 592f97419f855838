import type { Contact } from '../../../src/domain/contacts/facts';
import type { Formats } from '../../../src/domain/time/formats';
import type { Battery, Speech } from '../../../src/ports/device';
import type { NoticeChannel } from '../../../src/ports/notices';

/** Standing facts about the phone and its user, which `phone.set` changes. */
export interface Conditions extends Formats {
  airplaneMode: boolean;
  /** Revokes and refuses the accessibility service. */
  advancedProtection: boolean;
  refusesBackgroundStarts: boolean;
  /** Each signal gets a wake of its own, instead of coming in a batch with its neighbours. */
  signalsComeSingly: boolean;
  shadeNeedsAccessibility: boolean;
  /** The launcher's attempts to revive a disconnected listener fail. */
  listenerStaysDead: boolean;
  userRefusesPermissions: boolean;
  channelsOff: readonly NoticeChannel[];
  /** What listeners see in place of a one-time code. Null on a phone that hides nothing. */
  redactionText: string | null;
  /** Intent actions that no app handles. */
  unhandledActions: readonly string[];
  battery: Battery | null;
  torch: 'on' | 'off' | 'none';
  cameraBusy: boolean;
  speech: Speech;
  contacts: readonly Contact[];
  /** Null leaves the choice to the host's own picker, and cancels if there is none. */
  fileToPick: { readonly text: string; readonly sizeBytes?: number } | 'cancel' | null;
  fileSaving: 'saves' | 'cancel' | 'fails';
  diskFull: boolean;
  databaseUnreadable: boolean;
}

export function formatsOf(name: string): Formats {
  // Android also writes "en_US".
  const locale = name.replaceAll('_', '-');
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  const usesComma = new Intl.NumberFormat(locale).format(1.5).includes(',');
  return { uses24HourClock: !hour12, decimalSeparator: usesComma ? ',' : '.' };
}

export function newConditions(locale: string, contacts: readonly Contact[]): Conditions {
  return {
    ...formatsOf(locale),
    airplaneMode: false,
    advancedProtection: false,
    refusesBackgroundStarts: false,
    signalsComeSingly: false,
    shadeNeedsAccessibility: false,
    listenerStaysDead: false,
    userRefusesPermissions: false,
    channelsOff: [],
    redactionText: 'Sensitive notification content hidden',
    unhandledActions: [],
    battery: { percent: 82, charging: false },
    torch: 'off',
    cameraBusy: false,
    speech: { kind: 'heard', text: 'calendar' },
    contacts,
    fileToPick: null,
    fileSaving: 'saves',
    diskFull: false,
    databaseUnreadable: false,
  };
}
