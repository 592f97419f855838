import type { Notice, NoticeChannel, NoticesPort } from '../../../src/ports/notices';
import type { Android } from './android';

export interface NoticesState {
  readonly shown: Map<string, Notice>;
  /** How often each id has sounded. */
  readonly alerts: Map<string, number>;
}

/** The launcher's own notifications. */
export class Notices {
  constructor(
    private readonly android: Android,
    private readonly state: NoticesState,
  ) {}

  dropUnpostable(): void {
    for (const { id, channel } of this.state.shown.values()) {
      if (!this.canPost(channel)) this.state.shown.delete(id);
    }
  }

  /** Finds the notice by its id, its channel or its title. A button leaves it in the shade. */
  tap(which: string, buttonLabel?: string): void {
    const notice = [...this.state.shown.values()].find(({ id, channel, title }) =>
      [id, channel, title].includes(which),
    );
    if (!notice) throw new Error(`The shade has no notice "${which}"`);
    const onBody = buttonLabel === undefined;
    const target = onBody
      ? { payload: notice.tapPayload, opensLauncher: true }
      : notice.buttons.find(({ label }) => label === buttonLabel);
    if (!target) throw new Error(`The notice "${which}" has no button "${buttonLabel}"`);
    if (onBody) this.state.shown.delete(notice.id);
    this.android.signals.emit({ kind: 'noticeAction', payload: target.payload });
    if (target.opensLauncher) this.android.screen.startLauncher('notice');
  }

  port(): NoticesPort {
    const { alerts, shown } = this.state;
    return {
      canPost: (channel) => this.canPost(channel),
      post: (notice) => {
        if (!this.canPost(notice.channel)) return;
        if (!shown.has(notice.id)) alerts.set(notice.id, (alerts.get(notice.id) ?? 0) + 1);
        shown.set(notice.id, notice);
      },
      cancel: (id) => void shown.delete(id),
      cancelAll: () => shown.clear(),
    };
  }

  private canPost(channel: NoticeChannel): boolean {
    const { conditions, permissions } = this.android;
    return permissions.isGranted('post') && !conditions.channelsOff.includes(channel);
  }
}
