import type { World } from '../world';

/**
 * Follows the phone from one moment to the next, a moment being what lies between two checks. It
 * knows what a launcher could not have known or kept, which is all that the invariants excuse.
 */
export class History {
  moment = 0;
  /** The moment at which each notice last alerted. */
  readonly alertMoments = new Map<string, number>();
  /** The notices that alerted in this moment, each as often as it did. */
  alerted: string[] = [];
  /** Who was in front in this moment, in order. */
  fronts = [];
  /** The running launcher had a window signal for the app in front. */
  sawArrival = false;
  /** Android does not announce usage access, so it counts from the launcher's next read. */
  readsUsage = false;
  /** The task on top, if the user opened it past the launcher. */
  openedOutside = null;
  fullestShade = 0;
  /** An import may still hold choices for private space. */
  isImportWaiting = false;

  private unsavedSince: number | null = null;
  private readonly forgotten: [from: number, to: number][] = [];
  private before;
  private after;

  constructor(private readonly world: World) {}

  begin() {
    this.after = { ...this.look(), calls: {} };
  }

  /** `wasStruck` says that an armed kill or failing write went off in this moment. */
  advance(wasStruck: boolean) {
    const { phone, android, time, calendar } = this.world;
    for (const id of this.alerted) this.alertMoments.set(id, this.moment);
    this.moment += 1;
    [this.before, this.after] = [this.after, this.look()];
    const { before, after } = this;

    const hasDied = before.launcher ? before.launcher !== after.launcher : wasStruck;
    const isHealthy = !wasStruck && !android.conditions.diskFull;
    this.followSaving(isHealthy, hasDied);
    time.noteClock(this.unsavedSince === null && after.launcher !== null);
    this.followPro(isHealthy);
    calendar.follow();
    this.followUse(after.trueMs - before.trueMs);

    this.alerted = [...after.alerts].flatMap(([id, count]) =>
      Array(count - (before.alerts.get(id) ?? 0)).fill(id),
    );
    this.fronts = phone.inspect.frontRecord().slice(before.frontIndex);
    this.fullestShade = Math.max(this.fullestShade, android.shade.entries.size);
    this.readsUsage = this.world.has('usage') && (this.readsUsage || this.called('usage.events'));
    if (hasDied || !android.permissions.connected.accessibility) this.sawArrival = false;
    else if (after.task !== before.task)
      this.sawArrival = this.world.isListed(this.world.titleOf(after.task));
  }

  /** Whether the launcher made this port call in this moment. */
  called(call: string) {
    return this.after.calls[call] !== this.before.calls[call];
  }

  /** A launcher that nothing has woken knows neither of a late alarm nor of a new permission. */
  hasFinishedAPass() {
    return this.after.launcher !== null && this.called('signals.take');
  }

  isAllSaved() {
    return this.unsavedSince === null;
  }

  /** Whether the process died before it could save what it did at that moment. */
  mayHaveForgotten(moment: number | undefined) {
    return this.forgotten.some(([from, to]) => from <= moment && moment <= to);
  }

  private followSaving(isHealthy: boolean, hasDied: boolean) {
    if (!isHealthy) this.unsavedSince ??= this.moment;
    if (this.unsavedSince === null) return;
    if (hasDied) this.forgotten.push([this.unsavedSince, this.moment]);
    if (isHealthy && this.called('database.commit')) this.unsavedSince = null;
  }

  private followPro(isHealthy: boolean) {
    const { android, blocking } = this.world;
    const { store, conditions } = android;
    const isReachable = store.connection === 'reachable' && !conditions.airplaneMode;
    if (!blocking.isPro() || this.isImportWaiting) blocking.doubtWindows();
    if (isHealthy && isReachable && store.purchase && this.called('billing.queryPurchases')) {
      blocking.notePro(true);
    }
    const seesPrivate = this.world.has('home') && !this.world.isPrivateLocked();
    if (isHealthy && seesPrivate && this.called('apps.profiles')) this.isImportWaiting = false;
  }

  private followUse(passedMs: number) {
    const { task, isOn, bootCount } = this.before;
    if (isOn && task.profileId === 0 && bootCount === this.after.bootCount) {
      this.world.blocking.noteUse(this.world.titleOf(task), passedMs);
    }
  }

  private look() {
    const { phone, android } = this.world;
    return {
      launcher: phone.app,
      trueMs: phone.inspect.trueMs(),
      bootCount: android.clock.bootCount,
      task: android.screen.top,
      isOn: android.screen.on,
      frontIndex: phone.inspect.frontRecord().length - Number(android.screen.on),
      calls: phone.inspect.calls(),
      alerts: new Map(android.notices.alerts),
    };
  }
}
