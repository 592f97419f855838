export type UsageEventType =
  'resumed' | 'paused' | 'stopped' | 'screenOn' | 'screenOff' | 'shutdown' | 'startup';

/** One raw event of Android's usage log. Events go missing, repeat and swap places. */
export interface UsageEvent {
  readonly type: UsageEventType;
  readonly wallMs: number;
  readonly packageName: string;
  readonly className: string | null;
}
