import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { Card } from "../../../components/Card";
import { ListSection } from "../../../components/ListSection";
import { TimeRow } from "../../../components/pickers/TimeRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { StepperRow } from "../../../components/StepperRow";
import { SwitchRow } from "../../../components/SwitchRow";
import {
  getUsualWakeTime,
  hasDayOffAlarm,
} from "../../../domain/schedule/daysOff";
import { MAX_PREPARATION_MIN } from "../../../domain/schedule/defaults";
import type { Schedule } from "../../../models/schedule";
import { editScheduleAtom, rosterAtom } from "../atoms";

export function WakingSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { schedule } = useAtomValue(rosterAtom).inputs;
  const editSchedule = useSetAtom(editScheduleAtom);
  const defaultWakeTime = getUsualWakeTime({
    ...schedule,
    dayOffWakeTime: null,
  });
  const wakeTime = getUsualWakeTime(schedule);
  const saveSettings = (changes: Partial<Schedule>): boolean =>
    editSchedule({ schedule: { ...schedule, ...changes } });

  return (
    <>
      <SectionHeader title={t("schedule.settings.workDays")} />
      <Card>
        <StepperRow
          label={t("schedule.settings.preparation")}
          value={schedule.preparationMin}
          min={0}
          max={MAX_PREPARATION_MIN}
          step={5}
          formatValue={(minutes) => t("common.duration.minutes", { minutes })}
          onChange={(preparationMin) => saveSettings({ preparationMin })}
          testID="preparation"
        />
      </Card>

      <ListSection title={t("schedule.settings.daysOff")}>
        <SwitchRow
          title={t("schedule.settings.dayOffAlarm")}
          isOn={hasDayOffAlarm(schedule)}
          onChange={(isDayOffAlarmOn) => saveSettings({ isDayOffAlarmOn })}
          testID="day-off-alarm"
        />
        <TimeRow
          title={t("schedule.date.wakeTime")}
          time={wakeTime}
          onChange={(dayOffWakeTime) => saveSettings({ dayOffWakeTime })}
          testID="day-off-wake-time"
        />
        {wakeTime !== defaultWakeTime && (
          <AppButton
            label={t("schedule.settings.resetWakeTime", {
              time: formatTime(defaultWakeTime),
            })}
            variant="text"
            onPress={() => saveSettings({ dayOffWakeTime: null })}
            testID="reset-day-off-wake-time"
          />
        )}
      </ListSection>
    </>
  );
}
