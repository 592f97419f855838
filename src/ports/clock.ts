import type { Formats } from '../domain/time/formats';
import type { ClockReading } from '../domain/time/steady';

export interface ClockPort {
  read(): ClockReading;
  zoneName(): string;
  offsetMinutesAt(wallMs: number): number;
  formats(): Formats;
  /** Replaces the launcher's one alarm, which arrives as an `alarm` signal. A reboot clears it. */
  setAlarm(atElapsedMs: number): void;
  /** Calls back as the shown minute changes, while the launcher is on screen. Returns the stop. */
  onMinute(listener: () => void): () => void;
  /** Real time, for countdowns on screen and waits within one wake. Never for a deadline. */
  delay(durationMs: number): Promise<void>;
}
