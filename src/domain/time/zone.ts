import { FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

/**
 * The phone's zone, as Android reports it. Hermes keeps the old zone after a change, and luxon's
 * named zones format a date through Java for every offset.
 */
export class PhoneZone extends Zone {
  constructor(
    private readonly zoneName: string,
    private readonly offsetMinutesAt: (wallMs: number) => number,
  ) {
    super();
  }

  override get type(): string {
    return 'phone';
  }

  override get name(): string {
    return this.zoneName;
  }

  override get isUniversal(): boolean {
    return false;
  }

  override get isValid(): true {
    return true;
  }

  override offset(wallMs: number): number {
    return this.offsetMinutesAt(wallMs);
  }

  override offsetName(): string {
    return this.zoneName;
  }

  override formatOffset(wallMs: number, format: ZoneOffsetFormat): string {
    return FixedOffsetZone.instance(this.offset(wallMs)).formatOffset(wallMs, format);
  }

  override equals(other: Zone): boolean {
    return other.type === this.type && other.name === this.name;
  }
}
