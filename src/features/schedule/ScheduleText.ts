import type { TFunction } from "i18next";

import type { Formatter } from "../../core/i18n/Formatter";
import {
  findDateConflict,
  findScheduleConflict,
} from "../../domain/schedule/conflicts";
import type { Roster } from "../../domain/schedule/Roster";
import type { ShortSleep } from "../../domain/schedule/shortSleeps";
import { isOnLeave } from "../../domain/schedule/workPeriod";
import { toLocalDate } from "../../domain/time/localDate";
import type {
  ShiftPair,
  ShiftPattern,
  WakingPeriod,
  WorkShift,
} from "../../models/schedule";
import { type LocalDate, WEEKDAYS } from "../../models/time";

/** The sentences that several Schedule screens share. */
export class ScheduleText {
  private readonly t: TFunction;
  private readonly formatter: Formatter;
  private readonly currentDate: LocalDate;

  constructor(t: TFunction, formatter: Formatter, currentDate: LocalDate) {
    this.t = t;
    this.formatter = formatter;
    this.currentDate = currentDate;
  }

  /** Falls back to the hours if `shift.name` is null. A null `shift` is a day off. */
  getShiftTitle(shift: WorkShift | null): string {
    if (!shift) return this.t("schedule.dayOff");
    return shift.name ?? this.formatHours(shift);
  }

  formatHours({ startTime, endTime }: WorkShift): string {
    return this.formatter.formatTimeRange(startTime, endTime);
  }

  formatRelativeDate(date: LocalDate): string {
    return this.formatter.formatRelativeDate(date, this.currentDate);
  }

  describeWork(roster: Roster, date: LocalDate): string {
    const shift = roster.getWork(date)?.shift;
    if (shift) return this.formatHours(shift);
    return this.t(
      isOnLeave(roster.inputs.leaves, date)
        ? "schedule.leave.onLeave"
        : "schedule.dayOff",
    );
  }

  getPatternDayName(pattern: ShiftPattern, dayIndex: number): string {
    return pattern.kind === "weekly"
      ? this.formatter.formatWeekday(WEEKDAYS[dayIndex])
      : this.t("schedule.pattern.dayNumber", { dayNumber: dayIndex + 1 });
  }

  describeAlarm({ isAlarmOn, alarmAt }: WakingPeriod): string {
    return isAlarmOn
      ? this.t("schedule.alarm.at", {
          time: this.formatter.formatTime(alarmAt),
        })
      : this.t("schedule.alarm.off");
  }

  describeNextAlarm(period: WakingPeriod | null): string {
    if (!period) return this.t("schedule.alarm.none");
    return this.t("schedule.alarm.next", {
      day: this.formatRelativeDate(toLocalDate(period.alarmAt)),
      time: this.formatter.formatTime(period.alarmAt),
    });
  }

  describeShortSleep({ date, sleepMin }: ShortSleep): string {
    return this.t(sleepMin > 0 ? "schedule.shortSleep" : "schedule.noSleep", {
      day: this.formatter.formatDate(date),
      duration: this.formatter.formatDuration(sleepMin),
    });
  }

  /** Returns why the roster's schedule must be refused, or null when it is valid. */
  describeConflict(roster: Roster): string | null {
    const { schedule } = roster.inputs;
    const conflict = findScheduleConflict(schedule);
    if (conflict?.kind === "equalTimes") return this.t("schedule.equalTimes");
    if (conflict) {
      const dayNames = [conflict.dayIndex, conflict.nextDayIndex].map((index) =>
        this.getPatternDayName(schedule.pattern, index),
      );
      return this.describeOverlap(conflict, dayNames);
    }
    const dateConflict = findDateConflict(roster, this.currentDate);
    return (
      dateConflict &&
      this.describeOverlap(
        dateConflict,
        [dateConflict.date, dateConflict.nextDate].map(
          this.formatter.formatDate,
        ),
      )
    );
  }

  private describeOverlap(
    { shift, nextShift }: Pick<ShiftPair, "shift" | "nextShift">,
    [day, nextDay]: string[],
  ): string {
    return this.t("schedule.overlap", {
      day,
      nextDay,
      hours: this.formatHours(shift),
      nextHours: this.formatHours(nextShift),
    });
  }
}
