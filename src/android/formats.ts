import type * as Localization from 'expo-localization';
import type { Formats } from '../domain/time/formats';

export function readFormats(localization: typeof Localization): Formats {
  return {
    uses24HourClock: localization.getCalendars()[0].uses24hourClock ?? true,
    decimalSeparator: localization.getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  };
}
