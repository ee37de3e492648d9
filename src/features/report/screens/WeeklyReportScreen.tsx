import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { PeriodPager } from "../../../components/PeriodPager";
import { PremiumContent } from "../../../components/premium/PremiumContent";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { Screen } from "../../../components/Screen";
import { addDaysToDate } from "../../../domain/time/localDate";
import { WEEKDAYS } from "../../../models/time";
import { ReportMetrics } from "../components/ReportMetrics";
import { useWeeklyReport } from "../hooks/useWeeklyReport";

export function WeeklyReportScreen(): ReactNode {
  return (
    <PremiumContent feature="report">
      <ReportPager />
    </PremiumContent>
  );
}

function ReportPager(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const [weekOffset, setWeekOffset] = useState(0);
  const endDate = addDaysToDate(
    useAtomValue(currentDateAtom),
    weekOffset * WEEKDAYS.length,
  );
  const report = useWeeklyReport(endDate);
  const { days, activeDayCount, changes } = report;
  const isCurrentWeek = weekOffset === 0;
  const hasComparison =
    activeDayCount > 0 && Object.values(changes).some(Boolean);

  return (
    <Screen
      title={t("premium.features.report.title")}
      testID="weekly-report-screen"
    >
      <PeriodPager
        title={`${formatDayAndMonth(days[0].date)} – ${formatDayAndMonth(endDate)}`}
        subtitle={hasComparison ? t("report.comparison") : null}
        previousAction={{
          label: t("report.previousWeek"),
          onPress: () => setWeekOffset(weekOffset - 1),
          testID: "previous-week",
        }}
        nextAction={{
          label: t("report.nextWeek"),
          onPress: () => setWeekOffset(weekOffset + 1),
          disabled: isCurrentWeek,
          testID: "next-week",
        }}
      />
      {activeDayCount === 0 ? (
        <EmptyWeek
          isCurrentWeek={isCurrentWeek}
          onShowCurrentWeek={() => setWeekOffset(0)}
        />
      ) : (
        <>
          {activeDayCount < days.length && (
            <Callout
              severity="info"
              icon="calendar-week-outline"
              message={t("report.partial", { count: activeDayCount })}
              testID="report-partial"
            />
          )}
          <ReportMetrics report={report} />
          {isCurrentWeek && <Footnote>{t("report.includesToday")}</Footnote>}
        </>
      )}
    </Screen>
  );
}

interface EmptyWeekProps {
  isCurrentWeek: boolean;
  onShowCurrentWeek: () => void;
}

function EmptyWeek({
  isCurrentWeek,
  onShowCurrentWeek,
}: EmptyWeekProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openToday = (): void =>
    navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  const period = isCurrentWeek ? "current" : "past";
  return (
    <EmptyState
      {...PREMIUM_FEATURE_STYLES.report}
      title={t(`report.empty.${period}.title`)}
      message={t(`report.empty.${period}.message`)}
      action={{
        label: t(`report.empty.${period}.action`),
        onPress: isCurrentWeek ? openToday : onShowCurrentWeek,
      }}
      testID="report-empty"
    />
  );
}
