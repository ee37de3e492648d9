import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../../components/Icon";
import { ProgressRing } from "../../../components/ProgressRing";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import type { WeeklyReport } from "../../../domain/report/buildWeeklyReport";
import type { DaySummary } from "../../../domain/report/summarizeWeek";
import { ChangeLabel } from "./ChangeLabel";
import { type DayMark, DayStrip } from "./DayStrip";

const MARK_BY_STATUS = {
  onTime: {
    icon: "check-bold",
    color: skyColors.onAccent,
    backgroundColor: skyColors.accent,
  },
  late: {
    icon: "sleep",
    color: skyColors.text,
    backgroundColor: skyColors.well,
  },
  noAlarm: {
    icon: "minus",
    color: skyColors.mutedText,
    backgroundColor: skyColors.surface,
  },
} as const;

export function WakeCard({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation();
  const { days, wakeCount, onTimeWakeCount, onTimePercent, changes } = report;
  const formatPercent = (value: number): string =>
    t("report.wakes.percent", { value });

  function getMark(day: DaySummary): DayMark {
    const status = getWakeStatus(day);
    return { ...MARK_BY_STATUS[status], label: t(`report.wakes.${status}`) };
  }

  const title = (
    <SkyText variant="titleSmall">{t("report.wakes.title")}</SkyText>
  );

  if (onTimePercent === null) {
    return (
      <SkyCard phase="dawn" testID="report-wakes">
        <Row>
          <Fill>
            {title}
            <SkyText isMuted>{t("report.wakes.empty")}</SkyText>
          </Fill>
          <Icon name="weather-sunset-up" size={40} color={skyColors.accent} />
        </Row>
      </SkyCard>
    );
  }

  return (
    <SkyCard phase="dawn" style={styles.card} testID="report-wakes">
      <Row>
        <Fill>
          {title}
          <SkyText variant="displaySmall">
            {t("report.wakes.ratio", { onTimeWakeCount, wakeCount })}
          </SkyText>
          <ChangeLabel
            change={changes.onTimePercent}
            formatValue={formatPercent}
            color={skyColors.mutedText}
          />
        </Fill>
        <ProgressRing
          progress={onTimePercent / 100}
          size={84}
          strokeWidth={8}
          color={skyColors.accent}
          trackColor={skyColors.surface}
        >
          <SkyText
            variant="titleMedium"

            maxFontSizeMultiplier={1.3}
          >
            {formatPercent(onTimePercent)}
          </SkyText>
        </ProgressRing>
      </Row>
      <DayStrip days={days} getMark={getMark} labelColor={skyColors.text} />
    </SkyCard>
  );
}

function getWakeStatus({
  wakeCount,
  onTimeWakeCount,
}: DaySummary): keyof typeof MARK_BY_STATUS {
  if (wakeCount === 0) return "noAlarm";
  return onTimeWakeCount === wakeCount ? "onTime" : "late";
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
