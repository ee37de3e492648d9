import { type ReactNode, useState } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { useFormatter } from "../../atoms/i18n";
import { getWeekday } from "../../domain/time/localDate";
import type { LocalDate } from "../../models/time";
import { AppText } from "../AppText";
import { LeftToRight } from "../LeftToRight";
import { Fill } from "../Row";
import { useAppTheme } from "../theme/themes";
import { spacing } from "../theme/tokens";

const BAR_GAP = spacing.md;

export interface DayBar {
  date: LocalDate;
  /** Null on a day with no data. */
  value: number | null;
  /** The value as short text, shown below the bar. */
  label: string;
  color: string;
}

interface WeekBarChartProps {
  /** Oldest first. */
  bars: DayBar[];
  /** Drawn as a dashed line. */
  goal?: number;
  /** Every value in words, for screen readers. */
  summary: string;
  height?: number;
}

export function WeekBarChart({
  bars,
  goal,
  summary,
  height = 96,
}: WeekBarChartProps): ReactNode {
  const { colors } = useAppTheme();
  const { formatShortWeekday } = useFormatter();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(goal ?? 1, ...bars.map((bar) => bar.value ?? 0));
  const data = bars.map(({ value, color }) =>
    value
      ? { value, frontColor: color }
      : { value: maxValue / 16, frontColor: colors.surfaceVariant },
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      testID="week-chart"
    >
      <LeftToRight style={[styles.plot, { height: height + spacing.md }]}>
        {width > 0 && (
          <BarChart
            data={I18nManager.isRTL ? data.reverse() : data}
            width={width}
            height={height}
            maxValue={maxValue}
            barWidth={width / bars.length - BAR_GAP}
            barBorderRadius={10}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={spacing.sm}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
            showReferenceLine1={goal !== undefined}
            referenceLine1Position={goal}
            referenceLine1Config={{
              color: colors.outline,
              dashWidth: 3,
              dashGap: 3,
              thickness: 1,
            }}
          />
        )}
      </LeftToRight>
      <View style={styles.labels}>
        {bars.map(({ date, value, label }) => (
          <Fill key={date}>
            <AppText
              variant="labelSmall"
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {value === null ? "–" : label}
            </AppText>
            <AppText
              variant="bodySmall"
              isMuted
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {formatShortWeekday(getWeekday(date))}
            </AppText>
          </Fill>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: "hidden", paddingHorizontal: BAR_GAP / 2 },
  labels: { flexDirection: "row", marginTop: spacing.xs },
});
