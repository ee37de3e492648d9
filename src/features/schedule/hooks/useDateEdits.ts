import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { noticeAtom } from "../../../atoms/notice";
import { useServices } from "../../../atoms/services";
import { Roster } from "../../../domain/schedule/Roster";
import { putOverride } from "../../../domain/schedule/scheduleEdits";
import { toLocalTime } from "../../../domain/time/localTime";
import type { DateOverride, WakingPeriod } from "../../../models/schedule";
import type { LocalDate, LocalTime } from "../../../models/time";
import { editScheduleAtom, rosterAtom } from "../atoms";

/** Each edit returns false when it was refused. */
interface DateEdits {
  /** A null `shiftId` is a day off. */
  setShift: (shiftId: number | null) => boolean;
  setWakeTime: (wakeTime: LocalTime) => boolean;
  setAlarmOn: (isOn: boolean) => boolean;
  resetAlarm: () => boolean;
  resetDate: () => boolean;
  findWakeTimeError: (wakeTime: LocalTime) => string | null;
}

const DEFAULT_ALARM = { wakeTime: null, isAlarmOn: null };

/** Edits one date. A value equal to the schedule's own is stored as no override. */
export function useDateEdits(date: LocalDate): DateEdits {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { clock } = useServices();
  const roster = useAtomValue(rosterAtom);
  const editSchedule = useSetAtom(editScheduleAtom);
  const setNotice = useSetAtom(noticeAtom);

  const listOverridesWith = (changes: Partial<DateOverride>): DateOverride[] =>
    putOverride(roster.inputs.overrides, {
      ...roster.getOverride(date),
      ...changes,
    });
  const previewOverride = (changes: Partial<DateOverride>): WakingPeriod =>
    new Roster({
      ...roster.inputs,
      overrides: listOverridesWith(changes),
    }).getWakingPeriod(date);
  const saveOverride = (changes: Partial<DateOverride>): boolean =>
    editSchedule({ overrides: listOverridesWith(changes) });
  const toAlarmOverride = (isOn: boolean): boolean | null =>
    previewOverride(DEFAULT_ALARM).isAlarmOn === isOn ? null : isOn;

  function findWakeTimeError(wakeTime: LocalTime): string | null {
    const { alarmAt, work } = previewOverride({ wakeTime });
    // The roster ignores a time at which the user is, or should be, at work.
    if (toLocalTime(alarmAt) !== wakeTime) {
      return work
        ? t("schedule.date.afterDeparture", {
            time: formatTime(work.leavesHomeAt),
          })
        : t("schedule.date.duringWork");
    }
    return alarmAt <= clock.getTime() ? t("schedule.date.timePassed") : null;
  }

  return {
    findWakeTimeError,
    setShift(shiftId) {
      const usualShiftId =
        previewOverride({ shiftId: null }).work?.shift.id ?? null;
      return saveOverride({
        shiftId: shiftId === usualShiftId ? null : (shiftId ?? "dayOff"),
      });
    },
    setWakeTime(wakeTime) {
      const message = findWakeTimeError(wakeTime);
      if (message) {
        setNotice({ message });
        return false;
      }
      const isUsualTime =
        toLocalTime(previewOverride(DEFAULT_ALARM).alarmAt) === wakeTime;
      return saveOverride({
        wakeTime: isUsualTime ? null : wakeTime,
        isAlarmOn: toAlarmOverride(true),
      });
    },
    setAlarmOn: (isOn) => saveOverride({ isAlarmOn: toAlarmOverride(isOn) }),
    resetAlarm: () => saveOverride(DEFAULT_ALARM),
    resetDate: () => saveOverride({ ...DEFAULT_ALARM, shiftId: null }),
  };
}
