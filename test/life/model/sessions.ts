import type { Deadline, Time } from './time';

interface Session {
  readonly app: string;
  readonly end: Deadline;
  /** `possible` is for a reminder that the user can neither count on nor rule out. */
  state: 'promised' | 'possible' | 'reminded' | 'stopped';
  /** Set when a kill may still undo the latest change, because it could not be saved. */
  changedAtMoment?: number;
}

/** The timed sessions that the user has started. */
export class Sessions {
  all: Session[] = [];

  constructor(private readonly time: Time) {}

  start(app: string, durationMs: number, state: Session['state'], changedAtMoment?: number) {
    this.all.push({ app, end: this.time.deadlineIn(durationMs), state, changedAtMoment });
  }

  /** Those that may yet remind. */
  open(app?: string) {
    return this.all.filter(
      (session) =>
        ['promised', 'possible'].includes(session.state) && session.app === (app ?? session.app),
    );
  }

  stop(app: string | undefined, changedAtMoment?: number) {
    for (const session of this.open(app)) {
      Object.assign(session, { state: 'stopped', changedAtMoment });
    }
  }

  doubt(app?: string) {
    for (const session of this.open(app)) session.state = 'possible';
  }
}
