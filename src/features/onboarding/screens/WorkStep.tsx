import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { FieldError } from "../../../components/FieldError";
import { TimeField } from "../../../components/pickers/TimeField";
import { Row } from "../../../components/Row";
import { WorkHoursFields } from "../../../components/schedule/WorkHoursFields";
import { WeekdayToggles } from "../../../components/WeekdayToggles";
import { findScheduleConflict } from "../../../domain/schedule/conflicts";
import { toggleWeekday } from "../../../domain/schedule/scheduleEdits";
import { WEEKDAYS } from "../../../models/time";
import { DailyHoursList } from "../components/DailyHoursList";
import { StepScreen } from "../components/StepScreen";
import { WakePreview } from "../components/WakePreview";
import { draftAtom } from "../draft";
import { useStepNavigation } from "../steps";
import { toSchedule, type WorkWeek } from "../workWeek";

export function WorkStep(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const navigation = useStepNavigation();
  const [{ workWeek }, updateDraft] = useAtom(draftAtom);
  const { weekdays, hoursByWeekday } = workWeek;
  const hasWorkDays = weekdays.length > 0;
  const schedule = toSchedule(workWeek);
  const conflict = findScheduleConflict(schedule);

  function changeWorkWeek(changes: Partial<WorkWeek>): void {
    updateDraft({ workWeek: { ...workWeek, ...changes } });
  }

  return (
    <StepScreen
      title={t("onboarding.work.title")}
      subtitle={t("onboarding.work.subtitle")}
      footer={
        <>
          {conflict?.kind === "overlap" && (
            <FieldError
              message={t("onboarding.work.overlap", {
                firstDay: formatWeekday(WEEKDAYS[conflict.dayIndex]),
                secondDay: formatWeekday(WEEKDAYS[conflict.nextDayIndex]),
              })}
            />
          )}
          <AppButton
            label={t("common.continue")}
            isLarge
            disabled={conflict !== null}
            onPress={() => navigation.navigate("Permissions")}
            testID="work-continue"
          />
        </>
      }
      testID="work-screen"
    >
      <WeekdayToggles
        selectedWeekdays={weekdays}
        onToggle={(weekday) =>
          changeWorkWeek({ weekdays: toggleWeekday(weekdays, weekday) })
        }
      />
      {!hasWorkDays && (
        <Row>
          <TimeField
            label={t("onboarding.work.wakeTime")}
            time={workWeek.dailyWakeTime}
            onChange={(dailyWakeTime) => changeWorkWeek({ dailyWakeTime })}
            testID="daily-wake-time"
          />
        </Row>
      )}
      {hasWorkDays && !hoursByWeekday && (
        <WorkHoursFields
          hours={workWeek.usualHours}
          preparationMin={schedule.preparationMin}
          onChange={(usualHours) => changeWorkWeek({ usualHours })}
        />
      )}
      {hasWorkDays && hoursByWeekday && (
        <DailyHoursList
          workWeek={workWeek}
          preparationMin={schedule.preparationMin}
          onChange={changeWorkWeek}
        />
      )}
      {hasWorkDays && (
        <AppButton
          label={t(
            hoursByWeekday
              ? "onboarding.work.sameHours"
              : "onboarding.work.perDay",
          )}
          variant="text"
          onPress={() =>
            changeWorkWeek({ hoursByWeekday: hoursByWeekday ? null : {} })
          }
          testID="daily-hours-toggle"
        />
      )}

      <WakePreview schedule={schedule} dailyWakeTime={workWeek.dailyWakeTime} />
    </StepScreen>
  );
}
