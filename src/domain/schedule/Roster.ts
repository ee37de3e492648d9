import type {
  DateOverride,
  ScheduleInputs,
  WakingPeriod,
  WorkPeriod,
} from "../../models/schedule";
import type { LocalDate, LocalTime, Timestamp } from "../../models/time";
import { suggestBedtimes } from "../sleep/bedtime";
import { addDaysToDate } from "../time/localDate";
import { toTimestamp } from "../time/localTime";
import { memoizeByDate } from "../time/memoizeByDate";
import { HOUR_MS } from "../time/units";
import { getUsualWakeTime, hasDayOffAlarm } from "./daysOff";
import { getSleepAfterShift, MAX_AWAKE_MS, NAP_MS } from "./sleepLimits";
import { resolveWorkPeriod } from "./workPeriod";

const FULL_SLEEP_CYCLE_COUNT = 5;
const MIN_AWAKE_BEFORE_NAP_MS = 3 * HOUR_MS;
const EVENING_SHIFT_WAKE_TIME = "15:00";

/**
 * Resolves the work and the wake of any date. It caches timestamps, so an
 * instance must not outlive a change of time zone.
 */
export class Roster {
  readonly inputs: ScheduleInputs;
  private readonly overrideByDate: Map<LocalDate, DateOverride>;
  private readonly usualWakeTime: LocalTime;

  constructor(inputs: ScheduleInputs) {
    this.inputs = inputs;
    this.overrideByDate = new Map(
      inputs.overrides.map((override) => [override.date, override]),
    );
    this.usualWakeTime = getUsualWakeTime(inputs.schedule);
  }

  /** Null on a day off. */
  readonly getWork = memoizeByDate((date): WorkPeriod | null =>
    resolveWorkPeriod(this.inputs, this.getOverride(date)),
  );

  readonly getWakingPeriod = memoizeByDate((date): WakingPeriod => {
    const work = this.getWork(date);
    return work ? this.resolveWorkDay(date, work) : this.resolveDayOff(date);
  });

  /** Every field but `date` is null when the date has no override. */
  getOverride(date: LocalDate): DateOverride {
    return (
      this.overrideByDate.get(date) ?? {
        date,
        shiftId: null,
        wakeTime: null,
        isAlarmOn: null,
      }
    );
  }

  private resolveWorkDay(date: LocalDate, work: WorkPeriod): WakingPeriod {
    return {
      date,
      work,
      wakeAt: this.findWakeBeforeNap(date, work) ?? work.wakeAt,
      alarmAt: work.wakeAt,
      isAlarmOn: this.getOverride(date).isAlarmOn ?? true,
    };
  }

  private resolveDayOff(date: LocalDate): WakingPeriod {
    const { wakeTime, isAlarmOn } = this.getOverride(date);
    const nextWakeAt = this.getWork(addDaysToDate(date, 1))?.wakeAt ?? Infinity;
    const chosenAt = wakeTime ? toTimestamp(date, wakeTime) : -Infinity;
    const wakeAt = Math.min(
      chosenAt > this.getEarliestWake(date)
        ? chosenAt
        : this.getDefaultWake(date),
      nextWakeAt,
    );
    return {
      date,
      work: null,
      wakeAt,
      alarmAt: wakeAt,
      isAlarmOn:
        wakeAt < nextWakeAt &&
        (isAlarmOn ?? hasDayOffAlarm(this.inputs.schedule)),
    };
  }

  /** Keeps wakes in order, also when the sleep after a 24-hour shift ends two dates later. */
  private getEarliestWake(date: LocalDate): Timestamp {
    const previousWork = this.getWork(addDaysToDate(date, -1));
    if (previousWork) return previousWork.arrivesHomeAt;
    const earlierWork = this.getWork(addDaysToDate(date, -2));
    return earlierWork
      ? getSleepAfterShift(earlierWork).endsAt + HOUR_MS
      : -Infinity;
  }

  /** Returns the usual wake, delayed when the previous date's shift ends too late for it. */
  private getDefaultWake(date: LocalDate): Timestamp {
    const usualWakeAt = toTimestamp(date, this.usualWakeTime);
    const previousWork = this.getWork(addDaysToDate(date, -1));
    if (!previousWork) return Math.max(usualWakeAt, this.getEarliestWake(date));
    // `dayOffWakeTime` is delayed only by the short recovery sleep, not by a full one.
    const sleep =
      previousWork.isNight || this.inputs.schedule.dayOffWakeTime
        ? getSleepAfterShift(previousWork)
        : getSleepAfterShift(previousWork, FULL_SLEEP_CYCLE_COUNT);
    return Math.max(usualWakeAt, sleep.endsAt);
  }

  /** Returns the morning wake of a date that has a normal night and then a nap. */
  private findWakeBeforeNap(
    date: LocalDate,
    work: WorkPeriod,
  ): Timestamp | null {
    if (!this.needsNap(date, work)) return null;
    const wakeAt = this.getDefaultWake(date);
    return work.wakeAt - NAP_MS - wakeAt >= MIN_AWAKE_BEFORE_NAP_MS
      ? wakeAt
      : null;
  }

  private needsNap(date: LocalDate, work: WorkPeriod): boolean {
    const previousDate = addDaysToDate(date, -1);
    const previousWork = this.getWork(previousDate);
    const previousWakeAt = (previousWork ?? this.getWakingPeriod(previousDate))
      .wakeAt;
    const [{ bedAt }] = suggestBedtimes(work.wakeAt);
    if (bedAt - previousWakeAt > MAX_AWAKE_MS) return true;
    if (previousWork?.isNight) return false;
    return (
      work.isNight || work.wakeAt >= toTimestamp(date, EVENING_SHIFT_WAKE_TIME)
    );
  }
}
