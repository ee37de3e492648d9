import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { useFormatter } from "../../../atoms/i18n";
import { SleepChart } from "../../../components/charts/SleepChart";
import { useAppTheme } from "../../../components/theme/themes";
import type { WeeklyReport } from "../../../domain/report/buildWeeklyReport";
import type { DaySummary } from "../../../domain/report/summarizeWeek";
import { ActivityChart } from "./ActivityChart";
import { type DayMark, DayStrip } from "./DayStrip";
import { MetricCard } from "./MetricCard";
import { MetricHeader } from "./MetricHeader";
import { WakeCard } from "./WakeCard";

export function ReportMetrics({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation();
  const { categories, colors } = useAppTheme();
  const { formatDuration, formatShortDuration, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { days, changes } = report;

  function openTab(screen: "Sleep" | "Meals" | "Focus"): void {
    navigation.navigate("Tabs", { screen }, { pop: true });
  }

  function getWorkoutMark({ workoutCount }: DaySummary): DayMark {
    return workoutCount > 0
      ? {
          icon: "check-bold",
          color: colors.surface,
          backgroundColor: categories.gym.foreground,
          label: t("report.workouts.done"),
        }
      : {
          icon: "minus",
          color: colors.outline,
          backgroundColor: colors.surfaceVariant,
          label: t("report.workouts.none"),
        };
  }

  return (
    <>
      <WakeCard report={report} />
      <MetricCard
        icon="bed-outline"
        category="sleep"
        title={t("report.sleep.title")}
        value={report.averageSleepMin ?? 0}
        change={changes.averageSleepMin}
        formatValue={formatShortDuration}
        emptyHint={t("sleep.week.empty")}
        onOpenFeature={() => openTab("Sleep")}
        testID="report-sleep"
      >
        <SleepChart days={days} />
        <Divider />
        <MetricHeader
          icon="timer-sand"
          category="wake"
          title={t("report.sleep.deficit")}
          value={report.deficitMin ?? 0}
          change={changes.deficitMin}
          formatValue={formatShortDuration}
          testID="report-deficit"
        />
      </MetricCard>
      <MetricCard
        icon="silverware-fork-knife"
        category="meal"
        title={t("report.meals.title")}
        value={report.mealCount}
        change={changes.mealCount}
        formatValue={formatNumber}
        emptyHint={t("report.meals.empty")}
        onOpenFeature={() => openTab("Meals")}
        testID="report-meals"
      >
        <ActivityChart
          days={days}
          field="mealCount"
          color={categories.meal.foreground}
          formatValue={formatNumber}
        />
      </MetricCard>
      <MetricCard
        icon="dumbbell"
        category="gym"
        title={t("report.workouts.title")}
        value={report.workoutCount}
        change={changes.workoutCount}
        formatValue={formatNumber}
        emptyHint={t("report.workouts.empty")}
        onOpenFeature={() => navigation.navigate("Gym")}
        testID="report-workouts"
      >
        <DayStrip days={days} getMark={getWorkoutMark} />
      </MetricCard>
      <MetricCard
        icon="timer-outline"
        category="work"
        title={t("report.focus.title")}
        value={report.focusMin}
        change={changes.focusMin}
        formatValue={(minutes) =>
          t("common.duration.minutes", { minutes: formatNumber(minutes) })
        }
        emptyHint={t("report.focus.empty")}
        onOpenFeature={() => openTab("Focus")}
        testID="report-focus"
      >
        <ActivityChart
          days={days}
          field="focusMin"
          color={categories.work.foreground}
          formatValue={formatDuration}
        />
      </MetricCard>
    </>
  );
}
