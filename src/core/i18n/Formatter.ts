import type { TFunction } from "i18next";

import {
  countDaysBetween,
  getWeekday,
  toNoonDate,
} from "../../domain/time/localDate";
import { toLocalTime } from "../../domain/time/localTime";
import type {
  LocalDate,
  LocalTime,
  Timestamp,
  Weekday,
} from "../../models/time";

const NO_BREAK_SPACE = "\u00a0";

/** Formats values for display. Digits are 0–9 in both languages. */
export class Formatter {
  readonly uses24HourClock: boolean;
  private readonly t: TFunction;

  constructor(t: TFunction, uses24HourClock: boolean) {
    this.t = t;
    this.uses24HourClock = uses24HourClock;
  }

  /** `period` is null on a 24-hour clock. */
  splitTime = (
    time: Timestamp | LocalTime,
  ): { digits: string; period: string | null } => {
    const localTime = typeof time === "number" ? toLocalTime(time) : time;
    if (this.uses24HourClock) return { digits: localTime, period: null };
    const hours = Number(localTime.slice(0, 2));
    return {
      digits: `${hours % 12 || 12}${localTime.slice(2)}`,
      period: this.t(hours < 12 ? "common.time.am" : "common.time.pm"),
    };
  };

  /** "07:30" or "7:30 AM". */
  formatTime = (time: Timestamp | LocalTime): string => {
    const { digits, period } = this.splitTime(time);
    return period ? `${digits}${NO_BREAK_SPACE}${period}` : digits;
  };

  /** Arabic spells out "to": with a dash, 07:00–19:00 and 19:00–07:00 are easily confused. */
  formatTimeRange = (
    start: Timestamp | LocalTime,
    end: Timestamp | LocalTime,
  ): string =>
    this.t("common.time.range", {
      start: this.formatTime(start),
      end: this.formatTime(end),
    });

  /** "25 min", "9 h" or "7 h 30 min", for a sentence. Arabic spells out the units, in the oblique case. */
  formatDuration = (durationMin: number): string => {
    const { hours, minutes } = splitDuration(durationMin);
    const parts = {
      hours: this.t("common.duration.hourCount", { count: hours }),
      minutes: this.t("common.duration.minuteCount", { count: minutes }),
    };
    if (hours === 0) return parts.minutes;
    return minutes === 0 ? parts.hours : this.t("common.duration.sum", parts);
  };

  /** For a figure that stands alone. Arabic abbreviates the units too. */
  formatShortDuration = (durationMin: number): string => {
    const { hours, minutes } = splitDuration(durationMin);
    const unitsWithHours = minutes === 0 ? "hours" : "hoursAndMinutes";
    const units = hours === 0 ? "minutes" : unitsWithHours;
    return this.t(`common.duration.${units}`, { hours, minutes }).replaceAll(
      " ",
      NO_BREAK_SPACE,
    );
  };

  formatWeekday = (weekday: Weekday): string =>
    this.t("common.date.weekdays", { returnObjects: true })[weekday];

  formatShortWeekday = (weekday: Weekday): string =>
    this.t("common.date.shortWeekdays", { returnObjects: true })[weekday];

  /** `monthIndex` 0 is January. */
  formatMonth = (monthIndex: number): string =>
    this.t("common.date.months", { returnObjects: true })[monthIndex];

  /** "11 January". */
  formatDayAndMonth = (date: LocalDate): string => {
    const noon = toNoonDate(date);
    return `${noon.getDate()} ${this.formatMonth(noon.getMonth())}`;
  };

  /** "Mon 11 January". */
  formatDate = (date: LocalDate): string =>
    this.t("common.date.withWeekday", {
      weekday: this.formatWeekday(getWeekday(date)),
      shortWeekday: this.formatShortWeekday(getWeekday(date)),
      dayAndMonth: this.formatDayAndMonth(date),
    });

  /** "11 January 2027". */
  formatDateWithYear = (date: LocalDate): string =>
    `${this.formatDayAndMonth(date)} ${date.slice(0, 4)}`;

  /** "Yesterday", "Today", "Tomorrow", a weekday in the coming week, or a date. */
  formatRelativeDate = (date: LocalDate, currentDate: LocalDate): string => {
    const dayCount = countDaysBetween(currentDate, date);
    if (dayCount === -1) return this.t("common.date.yesterday");
    if (dayCount === 0) return this.t("common.date.today");
    if (dayCount === 1) return this.t("common.date.tomorrow");
    if (dayCount > 1 && dayCount < 7)
      return this.formatWeekday(getWeekday(date));
    return this.formatDate(date);
  };

  /** "2,759" or, with one fraction digit, "71.3". */
  formatNumber = (value: number, fractionDigits = 0): string =>
    value.toLocaleString("en-US", {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
}

/** "2:05". The minutes are not padded. */
export function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, "0");
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

/** Wraps `text` in a Unicode isolate, so that Arabic does not reorder its numbers and signs. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

function splitDuration(durationMin: number): {
  hours: number;
  minutes: number;
} {
  const roundedMin = Math.round(durationMin);
  return { hours: Math.floor(roundedMin / 60), minutes: roundedMin % 60 };
}
