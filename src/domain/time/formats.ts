/** How this phone's user writes times and numbers. */
export interface Formats {
  readonly uses24HourClock: boolean;
  readonly decimalSeparator: '.' | ',';
}
