import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { useChartSummary } from "../../../components/charts/useChartSummary";
import { Icon, type IconName } from "../../../components/Icon";
import { radius, spacing } from "../../../components/theme/tokens";
import type { DaySummary } from "../../../domain/report/summarizeWeek";
import { getWeekday } from "../../../domain/time/localDate";

export interface DayMark {
  icon: IconName;
  color: string;
  backgroundColor: string;
  /** For screen readers. */
  label: string;
}

interface DayStripProps {
  days: DaySummary[];
  getMark: (day: DaySummary) => DayMark;
  labelColor?: string;
}

/** One status icon for each day of the week. */
export function DayStrip({
  days,
  getMark,
  labelColor,
}: DayStripProps): ReactNode {
  const { formatShortWeekday } = useFormatter();
  const summary = useChartSummary(days, (day) => getMark(day).label);
  return (
    <View accessible role="img" aria-label={summary} style={styles.strip}>
      {days.map((day) => {
        const { icon, color, backgroundColor } = getMark(day);
        return (
          <View key={day.date} style={styles.day}>
            <View style={[styles.mark, { backgroundColor }]}>
              <Icon name={icon} size={18} color={color} />
            </View>
            <AppText
              variant="bodySmall"
              color={labelColor}
              isMuted
              maxFontSizeMultiplier={1.1}
            >
              {formatShortWeekday(getWeekday(day.date))}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginTop: spacing.xs },
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
  mark: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
