import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { profileAtom } from "../../../atoms/profile";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { nextWakeAtom, rosterAtom, scheduleTextAtom } from "../atoms";
import { LeaveList } from "../components/LeaveList";
import { MonthCalendar } from "../components/MonthCalendar";
import { ScheduleWarning } from "../components/ScheduleWarning";
import { ShiftList } from "../components/ShiftList";
import { WakingSettings } from "../components/WakingSettings";

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const hasProfile = useAtomValue(profileAtom) !== null;
  const { schedule } = useAtomValue(rosterAtom).inputs;
  const nextWake = useAtomValue(nextWakeAtom);
  const text = useAtomValue(scheduleTextAtom);
  return (
    <Screen
      title={t("schedule.title")}
      subtitle={hasProfile ? text.describeNextAlarm(nextWake) : undefined}
      testID="schedule-screen"
    >
      {hasProfile ? (
        <>
          <ScheduleWarning schedule={schedule} />
          <ShiftList />
          <MonthCalendar />
          <LeaveList />
          <WakingSettings />
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
