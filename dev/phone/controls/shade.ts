import type { NotificationSpec } from '../android/shade';
import type { Engine } from '../engine';

const CALL_KEY = 'incoming-call';
const IN_CALL_ACTIVITY = 'com.android.incallui.InCallActivity';

/** A key is Android's, as `notify` returns it, or the one that the sender gave. */
export class ShadeControls {
  constructor(private readonly engine: Pick<Engine, 'act'>) {}

  open(): Promise<void> {
    return this.engine.act(({ screen }) => screen.openShade());
  }

  /** Posts them all before the launcher wakes once. */
  notifyAll(notifications: readonly NotificationSpec[]): Promise<string[]> {
    return this.engine.act(({ shade }) => notifications.map((spec) => shade.post(spec)));
  }

  /** The sender withdraws it, or the user swipes it away. Also takes the id of a notice of ours. */
  remove(key: string): Promise<void> {
    return this.engine.act(({ shade, state }) => {
      const entry = shade.find(key);
      if (entry) shade.remove(entry.notification);
      else state.notices.shown.delete(key);
    });
  }

  tap(key: string): Promise<void> {
    return this.engine.act(({ shade }) => {
      const entry = shade.find(key);
      if (!entry) throw new Error(`The shade has no notification "${key}"`);
      if (entry.notification.isClearable) shade.remove(entry.notification);
      shade.openFor(entry.sender);
    });
  }

  /** Taps a notice of the launcher's, named by id, channel or title, or one of its buttons. */
  tapNotice(which: string, buttonLabel?: string): Promise<void> {
    return this.engine.act(({ notices }) => notices.tap(which, buttonLabel));
  }

  /** The sender cancels the tap actions of its dismissed notifications. */
  cancelTapActions(packageName: string): Promise<void> {
    return this.engine.act(({ shade }) =>
      shade.cancelTapActions((sender) => sender.packageName === packageName),
    );
  }

  /** The dialler posts its notification and takes the screen. */
  ringCall(caller: string): Promise<void> {
    return this.engine.act(({ packages, screen, shade }) => {
      const dialler = packages.doing('diallers');
      shade.post({
        ...dialler,
        key: CALL_KEY,
        title: caller,
        text: 'Incoming call',
        category: 'call',
        ongoing: true,
        hasFullScreenIntent: true,
      });
      screen.start(dialler, IN_CALL_ACTIVITY);
    });
  }

  endCall({ missed = false }: { missed?: boolean } = {}): Promise<void> {
    return this.engine.act(({ screen, shade }) => {
      const call = shade.find(CALL_KEY);
      if (!call) return;
      shade.remove(call.notification);
      screen.close(({ className }) => className === IN_CALL_ACTIVITY);
      if (!missed) return;
      shade.post({
        ...call.sender,
        title: call.notification.title,
        text: 'Missed call',
        category: 'missed_call',
      });
    });
  }
}
