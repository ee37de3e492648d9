import type { PlanInputs, PlannedAlarm } from "../../models/plan";
import type { Interval, WakingPeriod } from "../../models/schedule";
import type { LocalDate, Timestamp } from "../../models/time";
import { listRingingPeriods } from "../schedule/ringingPeriods";
import { getSleepMinutes, MAX_PLAUSIBLE_SLEEP_MIN } from "../sleep/sleepLog";
import { containsInstant, listDatesAround } from "../time/interval";
import { toLocalDate } from "../time/localDate";
import { toLocalTime, toTimestamp } from "../time/localTime";
import { DAY_MS, HOUR_MS } from "../time/units";
import { buildDayOutline } from "./dayOutline";
import { findPlanDate } from "./planBounds";
import { createPlanContext, type PlanContext } from "./planContext";

const PRAYER_ALARM_HORIZON_MS = 60 * DAY_MS;
/** After a wake without an alarm, the user may still be asleep for this long. */
const OVERSLEEP_MARGIN_MS = 3 * HOUR_MS;

/**
 * Lists the next `wakeCount` wakes that ring at or after `from`, with the Suhoor and
 * Fajr alarms before the last of them (at most 60 days ahead), in time order.
 */
export function listPlannedAlarms(
  inputs: PlanInputs,
  from: Timestamp,
  wakeCount: number,
): PlannedAlarm[] {
  const context = createPlanContext(inputs);
  const periods = listRingingPeriods(context.roster, from, wakeCount);
  const lastWakeAt = periods[wakeCount - 1]?.alarmAt ?? Infinity;
  return listAlarms(context, periods, {
    startsAt: from,
    endsAt: Math.min(lastWakeAt, from + PRAYER_ALARM_HORIZON_MS),
  });
}

/** Merges the wake alarms of `periods` with the Suhoor and Fajr alarms in `interval`. */
export function listAlarms(
  context: PlanContext,
  periods: WakingPeriod[],
  interval: Interval,
): PlannedAlarm[] {
  const prayerAlarms = (context.hasPrayers ? listDatesAround(interval) : [])
    .flatMap((date) => [
      findSuhoorAlarm(context, date),
      findFajrAlarm(context, date),
    ])
    .filter((alarm) => alarm !== null)
    .filter((alarm) => containsInstant(interval, alarm.ringAt));
  const wakeAlarms = periods
    .filter((period) => period.isAlarmOn)
    .map(createWakeAlarm);
  return [...wakeAlarms, ...prayerAlarms].sort(
    (first, second) => first.ringAt - second.ringAt,
  );
}

export function createWakeAlarm({
  date,
  work,
  alarmAt,
}: WakingPeriod): PlannedAlarm {
  const ringDate = toLocalDate(alarmAt);
  const ringTime = toLocalTime(alarmAt);
  // A wall-clock time cannot name the second pass through a repeated hour.
  const isUnambiguous = toTimestamp(ringDate, ringTime) === alarmAt;
  return {
    id: `wake-${date}`,
    kind: work ? "work" : "dayOff",
    planDate: date,
    ringAt: alarmAt,
    localDateTime: isUnambiguous ? `${ringDate}T${ringTime}` : null,
    workStartsAt: work?.startsAt ?? null,
  };
}

/** Suhoor is a loud alarm only when the user may be asleep. */
function findSuhoorAlarm(
  context: PlanContext,
  date: LocalDate,
): PlannedAlarm | null {
  const ringAt = context.getFast(date)?.suhoorAt;
  if (ringAt === undefined) return null;
  const alarm = createPrayerAlarm(context, "suhoor", date, ringAt);
  const { sleep, nap, wakeAt, alarmAt, isAlarmOn } = buildDayOutline(
    context,
    alarm.planDate,
  );
  const wakesByAlarm = isAlarmOn && alarmAt === wakeAt;
  const mayBeAsleep =
    ringAt >= sleep.bedAt ||
    isInOpenSleep(context.inputs, ringAt) ||
    (nap !== null && containsInstant(nap, ringAt)) ||
    (!wakesByAlarm && ringAt < wakeAt + OVERSLEEP_MARGIN_MS);
  return mayBeAsleep ? alarm : null;
}

function isInOpenSleep({ openSleep }: PlanInputs, instant: Timestamp): boolean {
  if (!openSleep) return false;
  const sleepMin = getSleepMinutes({ ...openSleep, wakeAt: instant });
  return sleepMin > 0 && sleepMin <= MAX_PLAUSIBLE_SLEEP_MIN;
}

/** "Wake me for Fajr" does not ring at work or during the commute. */
function findFajrAlarm(
  context: PlanContext,
  date: LocalDate,
): PlannedAlarm | null {
  if (!context.inputs.prayerSettings.isFajrWakeOn) return null;
  const ringAt = context.getPrayerDay(date)?.times.fajr;
  if (ringAt === undefined) return null;
  const alarm = createPrayerAlarm(context, "fajr", date, ringAt);
  const work = context.roster.getWork(alarm.planDate);
  return work && ringAt >= work.leavesHomeAt && ringAt < work.arrivesHomeAt
    ? null
    : alarm;
}

function createPrayerAlarm(
  context: PlanContext,
  kind: "suhoor" | "fajr",
  date: LocalDate,
  ringAt: Timestamp,
): PlannedAlarm {
  return {
    id: `${kind}-${date}`,
    kind,
    planDate: findPlanDate(context, ringAt),
    ringAt,
    localDateTime: null,
    workStartsAt: null,
  };
}
