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

  formatTimeRange = (
    start: Timestamp | LocalTime,
    end: Timestamp | LocalTime,
  ): string => `${this.formatTime(start)} – ${this.formatTime(end)}`;

  /** "25 min", "9 h" or "7 h 30 min". */
  formatDuration = (durationMin: number): string => {
    const hours = Math.floor(Math.round(durationMin) / 60);
    const minutes = Math.round(durationMin) % 60;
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
