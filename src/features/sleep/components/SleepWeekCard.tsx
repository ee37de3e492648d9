import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { weekSleepLogsAtom } from "../../../atoms/sleep";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { SleepChart } from "../../../components/charts/SleepChart";
import { EmptyState } from "../../../components/EmptyState";
import { Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { useHasLargeText } from "../../../components/useHasLargeText";
import { summarizeSleepWeek } from "../../../domain/sleep/sleepWeek";

export function SleepWeekCard(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { colors } = useAppTheme();
  const { formatShortDuration } = useFormatter();
  const { days, loggedDayCount, deficitMin } = summarizeSleepWeek(
    useAtomValue(weekSleepLogsAtom),
    useAtomValue(currentDateAtom),
  );

  if (loggedDayCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="power-sleep"
          category="sleep"
          title={t("sleep.week.empty")}
          message={t("sleep.week.emptyHint")}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row wraps style={styles.header}>
        <View>
          <AppText variant="titleMedium" role="heading">
            {t("sleep.week.title")}
          </AppText>
          <AppText variant="bodySmall" isMuted>
            {t("sleep.week.goal")}
          </AppText>
        </View>
        <View accessible style={!hasLargeText && styles.deficit}>
          <AppText
            variant="titleLarge"
            color={deficitMin > 0 ? colors.tertiary : colors.primary}
            testID="weekly-deficit"
          >
            {formatShortDuration(deficitMin)}
          </AppText>
          <AppText variant="bodySmall" isMuted>
            {t("sleep.week.deficit")}
          </AppText>
        </View>
      </Row>
      <SleepChart days={days} />
      {loggedDayCount < days.length && (
        <AppText variant="bodySmall" isMuted>
          {t("sleep.week.loggedDays", { loggedDayCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
  deficit: { alignItems: "flex-end" },
});
