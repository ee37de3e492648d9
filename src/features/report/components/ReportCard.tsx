import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { isPremiumAtom } from "../../../atoms/premium";
import { weekSleepLogsAtom } from "../../../atoms/sleep";
import { FeatureCard } from "../../../components/FeatureCard";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { PremiumTag } from "../../../components/premium/PremiumTag";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";
import {
  getAverageSleepMinutes,
  summarizeSleepWeek,
} from "../../../domain/sleep/sleepWeek";

export function ReportCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation();
  const openPremiumFeature = usePremiumGate();
  const isPremium = useAtomValue(isPremiumAtom);
  const averageSleepMin = getAverageSleepMinutes(
    summarizeSleepWeek(
      useAtomValue(weekSleepLogsAtom),
      useAtomValue(currentDateAtom),
    ),
  );
  return (
    <FeatureCard
      {...PREMIUM_FEATURE_STYLES.report}
      title={t("premium.features.report.title")}
      summary={
        isPremium && averageSleepMin !== null
          ? t("report.cardSummary", {
              duration: formatDuration(averageSleepMin),
            })
          : t("premium.features.report.summary")
      }
      tag={<PremiumTag />}
      onPress={() =>
        openPremiumFeature("report", () => navigation.navigate("WeeklyReport"))
      }
      testID="report-card"
    />
  );
}
