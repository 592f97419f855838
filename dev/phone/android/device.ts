import type { DevicePort, Intent } from '../../../src/ports/device';
import type { FilesPort } from '../../../src/ports/files';
import type { Android } from './android';
import { PERSONAL_PROFILE_ID } from './profiles';
import type { Job } from './system';

const EMERGENCY_NUMBERS = ['112', '911', '999'];

export interface SavedFile {
  readonly fileName: string;
  readonly text: string;
}

export interface DeviceState {
  readonly intents: Intent[];
  readonly savedFiles: SavedFile[];
  clipboard: string | null;
}

/** Matched against the action, a space and the address. */
const HANDLERS: readonly (readonly [RegExp, Job])[] = [
  [/\.action\.VIEW (market:|https:\/\/play\.google\.com\/)/, 'stores'],
  [/\.action\.VIEW https?:/, 'browsers'],
  [/\.action\.VIEW geo:/, 'maps'],
  [/\.action\.(VIEW|INSERT) content:\/\/com\.android\.calendar/, 'calendars'],
  [/\.action\.(DIAL |CALL tel:)/, 'diallers'],
  [/\.action\.(SENDTO|VIEW) sms(to)?:/, 'sms'],
  [/\.action\.(SET_ALARM|SET_TIMER|SHOW_ALARMS|SHOW_TIMERS) /, 'clocks'],
  [/\.action\.DELETE package:/, 'installers'],
  [/^android\.settings\.|\.action\.POWER_USAGE_SUMMARY /, 'settings'],
];

export class Device {
  constructor(
    private readonly android: Android,
    private readonly state: DeviceState,
  ) {}

  /** `profileId` is that of the app that the intent is about. */
  send(intent: Intent, profileId: number = PERSONAL_PROFILE_ID): boolean {
    const { conditions, packages, permissions, screen } = this.android;
    const { action, uri = '', extras } = intent;
    const job = HANDLERS.find(([pattern]) => pattern.test(`${action} ${uri}`))?.[1];
    if (!job || conditions.unhandledActions.includes(action)) return false;
    if (action === 'android.intent.action.CALL' && !permissions.isGranted('call')) return false;
    this.state.intents.push(intent);
    if (extras?.['android.intent.extra.alarm.SKIP_UI']) screen.coverBriefly();
    else screen.start({ ...packages.doing(job), profileId }, undefined, intent);
    return true;
  }

  port(): DevicePort {
    const { conditions, permissions, screen } = this.android;
    return {
      send: (intent) => this.send(intent),
      battery: async () => conditions.battery,
      isTorchOn: () => (conditions.torch === 'none' ? null : conditions.torch === 'on'),
      setTorch: (on) => {
        if (conditions.torch === 'none' || conditions.cameraBusy) return false;
        conditions.torch = on ? 'on' : 'off';
        return true;
      },
      contacts: async () => {
        if (!permissions.isGranted('contacts')) throw new Error('Missing READ_CONTACTS permission');
        return conditions.contacts;
      },
      isEmergencyNumber: (number) => EMERGENCY_NUMBERS.includes(number),
      isOnline: () => !conditions.airplaneMode,
      listen: async () => {
        if (conditions.speech.kind !== 'noSpeechApp') screen.coverBriefly();
        return conditions.speech;
      },
      copy: async (text) => {
        this.state.clipboard = text;
      },
    };
  }

  filesPort(): FilesPort {
    const { conditions, host, screen } = this.android;
    return {
      save: async (fileName, text) => {
        screen.coverBriefly();
        if (conditions.fileSaving === 'cancel') return false;
        if (conditions.fileSaving === 'fails') throw new Error('ENOSPC: no space left on device');
        this.state.savedFiles.push({ fileName, text });
        return host.files?.save(fileName, text) ?? true;
      },
      pick: async () => {
        screen.coverBriefly();
        const file = conditions.fileToPick;
        if (file === 'cancel') return null;
        if (file === null) return host.files?.pick() ?? null;
        const sizeBytes = file.sizeBytes ?? new TextEncoder().encode(file.text).length;
        return { sizeBytes, text: async () => file.text };
      },
    };
  }
}
