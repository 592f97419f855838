import { sumBy } from 'es-toolkit/math';
import type { World } from '../world';

const LOG_DAYS = 10;

type Stretch = [fromMs: number, toMs: number];

/**
 * The true time that the phone has put under each local day. Moving the clock or the zone adds to
 * a day: the clock may show it again, and Android dates its whole usage log anew.
 */
export class Calendar {
  private readonly stretchesByDay = new Map<number, Stretch[]>();
  /** Use under dates yet to come, which a clock that is put back may bring with it. */
  private readonly returnedMsByDay = new Map<number, number>();
  private last = { setting: '', day: 0 };

  constructor(private readonly world: World) {}

  get dayCount() {
    return this.stretchesByDay.size - LOG_DAYS;
  }

  follow() {
    const { android, phone, time } = this.world;
    const nowMs = phone.inspect.trueMs();
    const today = time.today();
    const setting = `${android.clock.errorMs} ${android.clock.zone}`;
    const isMoved = setting !== this.last.setting;
    const ahead = isMoved ? [...this.stretchesByDay.keys()].filter((day) => day > today) : [];
    const aheadMs = sumBy(ahead, (day) => this.usedMs(day));
    for (let day = isMoved ? today - LOG_DAYS : this.last.day; day <= today; day += 1) {
      this.returnedMsByDay.set(day, (this.returnedMsByDay.get(day) ?? 0) + aheadMs);
      const endsInMs = Math.min(0, time.untilMs(day + 1, 0));
      this.add(day, [nowMs + time.untilMs(day, 0), nowMs + endsInMs]);
    }
    this.last = { setting, day: today };
  }

  elapsedMs(day: number) {
    return this.overlapMs(day, [-Infinity, Infinity]);
  }

  /** With a personal app in front. */
  usedMs(day: number) {
    const inFrontMs = sumBy(this.world.phone.inspect.frontRecord(), (span) => {
      const overlapMs = this.overlapMs(day, [span.fromMs, span.toMs ?? Infinity]);
      return overlapMs > 0 && span.profileId === 0 && this.world.titleOf(span) ? overlapMs : 0;
    });
    return inFrontMs + (this.returnedMsByDay.get(day) ?? 0);
  }

  private overlapMs(day: number, [fromMs, toMs]: Stretch) {
    return sumBy(this.stretchesByDay.get(day) ?? [], (stretch) =>
      Math.max(0, Math.min(toMs, stretch[1]) - Math.max(fromMs, stretch[0])),
    );
  }

  private add(day: number, [fromMs, toMs]: Stretch) {
    const all = this.stretchesByDay.get(day) ?? [];
    const apart = all.filter((other) => other[1] < fromMs || other[0] > toMs);
    const ends = [fromMs, toMs, ...all.filter((other) => !apart.includes(other)).flat()];
    this.stretchesByDay.set(day, [...apart, [Math.min(...ends), Math.max(...ends)]]);
  }
}
