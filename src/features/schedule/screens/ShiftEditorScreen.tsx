import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import { EditorScreen } from "../../../components/EditorScreen";
import { WorkHoursFields } from "../../../components/schedule/WorkHoursFields";
import { TextField } from "../../../components/TextField";
import { WeekdayToggles } from "../../../components/WeekdayToggles";
import { MAX_SHIFT_NAME_LENGTH } from "../../../domain/schedule/defaults";
import {
  listShiftWeekdays,
  putShift,
  removeShift,
  setShiftWeekdays,
  toggleWeekday,
} from "../../../domain/schedule/scheduleEdits";
import { createDefaultShift, findShift } from "../../../domain/schedule/shifts";
import {
  getWakeMinute,
  shouldOfferEarlyWake,
} from "../../../domain/schedule/workHours";
import { fromMinuteOfDay } from "../../../domain/time/localTime";
import type { RouteProps } from "../../../models/routes";
import { editScheduleAtom, rosterAtom } from "../atoms";
import { RamadanHoursFields } from "../components/RamadanHoursFields";
import { ScheduleWarning } from "../components/ScheduleWarning";

const INITIAL_EARLY_WAKE_LEAD_MIN = 30;

export function ShiftEditorScreen({
  route,
}: RouteProps<"ShiftEditor">): ReactNode {
  const { shiftId, showsWeekdays } = route.params;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { inputs } = useAtomValue(rosterAtom);
  const editSchedule = useSetAtom(editScheduleAtom);
  const { schedule, prayerSettings } = inputs;
  const { shifts, preparationMin } = schedule;

  const [initialShift] = useState(
    () => findShift(shifts, shiftId) ?? createDefaultShift(shifts),
  );
  const [initialWeekdays] = useState(() =>
    listShiftWeekdays(schedule, initialShift.id),
  );
  const [shift, setShift] = useState(initialShift);
  const [weekdays, setWeekdays] = useState(initialWeekdays);

  const draft = setShiftWeekdays(
    putShift(schedule, { ...shift, name: shift.name?.trim() || null }),
    shift.id,
    weekdays,
  );
  const wakeMinute = getWakeMinute(shift, preparationMin);
  const showsEarlyWakeFields =
    shift.earlyWakeTime !== null || shouldOfferEarlyWake(shift, preparationMin);
  const wakeEarlierAction = {
    label: t("schedule.editor.wakeEarlier"),
    onPress: () =>
      setShift({
        ...shift,
        earlyWakeTime: fromMinuteOfDay(
          wakeMinute - INITIAL_EARLY_WAKE_LEAD_MIN,
        ),
      }),
  };

  return (
    <EditorScreen
      title={t(
        shiftId === null ? "schedule.editor.newTitle" : "schedule.shifts.title",
      )}
      hasChanges={shift !== initialShift || weekdays !== initialWeekdays}
      onDelete={
        shiftId === null
          ? undefined
          : (close) => editSchedule(removeShift(inputs, shiftId)) && close()
      }
      onSave={(close) => editSchedule({ schedule: draft }) && close()}
      testID="shift-editor-screen"
    >
      {showsWeekdays && (
        <WeekdayToggles
          selectedWeekdays={weekdays}
          onToggle={(weekday) => setWeekdays(toggleWeekday(weekdays, weekday))}
        />
      )}
      {shift.startTime !== shift.endTime && (
        <ScheduleWarning schedule={draft} />
      )}
      <WorkHoursFields
        hours={shift}
        preparationMin={preparationMin}
        onChange={setShift}
      />
      <Callout
        severity="info"
        icon="alarm"
        title={t("schedule.alarm.at", {
          time: formatTime(fromMinuteOfDay(wakeMinute)),
        })}
        message={t(
          showsWeekdays && weekdays.length === 0
            ? "schedule.editor.noDays"
            : "schedule.editor.onShiftDays",
        )}
        action={showsEarlyWakeFields ? undefined : wakeEarlierAction}
        testID="shift-wake"
      />
      {prayerSettings.isEnabled && (
        <RamadanHoursFields
          shift={shift}
          preparationMin={preparationMin}
          onChange={setShift}
        />
      )}
      <TextField
        label={t("schedule.editor.name")}
        placeholder={t("schedule.editor.namePlaceholder")}
        value={shift.name ?? ""}
        maxLength={MAX_SHIFT_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) => setShift({ ...shift, name })}
        testID="shift-name"
      />
    </EditorScreen>
  );
}
