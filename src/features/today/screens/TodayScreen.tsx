import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { currentPlanAtom } from "../../../atoms/plan";
import { AlarmWarningBanner } from "../../../components/alarm/AlarmWarningBanner";
import { IconAction } from "../../../components/IconAction";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { PrayerNotices } from "../../../components/prayer/PrayerNotices";
import { useHijriDateLabel } from "../../../components/prayer/useHijriDateLabel";
import { Screen } from "../../../components/Screen";
import { SleepLogPrompts } from "../../../components/sleep/SleepLogPrompts";
import { DayTimeline } from "../components/DayTimeline";
import { NextItemCard } from "../components/NextItemCard";
import { NextWakeCard } from "../components/NextWakeCard";
import { PlanWarnings } from "../components/PlanWarnings";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const plan = useAtomValue(currentPlanAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const hijriDate = useHijriDateLabel(currentDate);

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.Today")}
      subtitle={[formatDate(currentDate), hijriDate]
        .filter(Boolean)
        .join(" · ")}
      actions={
        plan && (
          <IconAction
            icon="calendar-clock-outline"
            label={t("schedule.upcoming.title")}
            onPress={() => navigation.navigate("UpcomingDays")}
            testID="upcoming-days-button"
          />
        )
      }
      testID="today-screen"
    >
      {plan ? (
        <>
          <AlarmWarningBanner />
          <NextItemCard plan={plan} />
          <NextWakeCard plan={plan} />
          <PlanWarnings plan={plan} />
          <SleepLogPrompts />
          <PrayerNotices />
          <DayTimeline plan={plan} />
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
