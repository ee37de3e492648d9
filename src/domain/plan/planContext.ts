import type { PlanInputs } from "../../models/plan";
import type { PrayerDay } from "../../models/prayer";
import type { Interval } from "../../models/schedule";
import type { LocalDate, Timestamp } from "../../models/time";
import { calculatePrayerDay } from "../prayer/prayerTimes";
import { getSuhoorTime, isFastingDate } from "../prayer/ramadan";
import { Roster } from "../schedule/Roster";
import { containsInstant, listDatesAround } from "../time/interval";
import { memoizeByDate } from "../time/memoizeByDate";

/** From Fajr to Maghrib. */
export interface Fast extends Interval {
  date: LocalDate;
  suhoorAt: Timestamp;
}

/** The inputs, with caches that the plans of one call share. */
export interface PlanContext {
  inputs: PlanInputs;
  roster: Roster;
  hasPrayers: boolean;
  getPrayerDay: (date: LocalDate) => PrayerDay | null;
  getFast: (date: LocalDate) => Fast | null;
}

export function createPlanContext(inputs: PlanInputs): PlanContext {
  const { prayerSettings, profile } = inputs;
  const hasPrayers =
    prayerSettings.isEnabled && prayerSettings.location !== null;
  const getPrayerDay = memoizeByDate((date) =>
    hasPrayers ? calculatePrayerDay(prayerSettings, date) : null,
  );
  const getFast = memoizeByDate((date): Fast | null => {
    const isFasting =
      hasPrayers && isFastingDate(prayerSettings, profile.birthDate, date);
    const times = isFasting ? getPrayerDay(date)?.times : null;
    if (!times) return null;
    return {
      date,
      suhoorAt: getSuhoorTime(times.fajr),
      startsAt: times.fajr,
      endsAt: times.maghrib,
    };
  });
  return {
    inputs,
    roster: new Roster(inputs),
    hasPrayers,
    getPrayerDay,
    getFast,
  };
}

export function listFastsAround(
  context: PlanContext,
  interval: Interval,
): Fast[] {
  return listDatesAround(interval).flatMap(
    (date) => context.getFast(date) ?? [],
  );
}

export function findFastAt(
  context: PlanContext,
  instant: Timestamp,
): Fast | undefined {
  return listFastsAround(context, { startsAt: instant, endsAt: instant }).find(
    (fast) => containsInstant(fast, instant),
  );
}
