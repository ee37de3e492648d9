import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentPlanDateAtom } from "../../../atoms/plan";
import { Callout } from "../../../components/Callout";
import { IconAction } from "../../../components/IconAction";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { addDaysToDate, listDates } from "../../../domain/time/localDate";
import type { RouteProps } from "../../../models/routes";
import { nextWakeAtom, rosterAtom } from "../atoms";
import { AlarmChangeNote } from "../components/AlarmChangeNote";
import { NextAlarmCard } from "../components/NextAlarmCard";
import { UpcomingDayCard } from "../components/UpcomingDayCard";

const UPCOMING_DAY_COUNT = 7;

export function UpcomingDaysScreen({
  navigation,
}: RouteProps<"UpcomingDays">): ReactNode {
  const { t } = useTranslation();
  const planDate = useAtomValue(currentPlanDateAtom);
  const roster = useAtomValue(rosterAtom);
  const nextWake = useAtomValue(nextWakeAtom);
  const openSchedule = (): void => navigation.navigate("Schedule");
  return (
    <Screen
      title={t("schedule.upcoming.title")}
      actions={
        <IconAction
          icon="calendar-month-outline"
          label={t("schedule.title")}
          onPress={openSchedule}
          testID="open-schedule"
        />
      }
      testID="upcoming-days-screen"
    >
      {planDate ? (
        <>
          {nextWake ? (
            <NextAlarmCard period={nextWake} />
          ) : (
            <Callout
              severity="warning"
              icon="alarm-off"
              title={t("schedule.alarm.none")}
              message={t("schedule.upcoming.noAlarmHint")}
              action={{ label: t("schedule.title"), onPress: openSchedule }}
              testID="no-alarm"
            />
          )}
          {listDates(planDate, UPCOMING_DAY_COUNT + 1).map((date) => (
            <AlarmChangeNote key={date} override={roster.getOverride(date)} />
          ))}
          <SectionHeader title={t("schedule.upcoming.week")} />
          {listDates(addDaysToDate(planDate, 1), UPCOMING_DAY_COUNT).map(
            (date) => (
              <UpcomingDayCard key={date} date={date} />
            ),
          )}
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
