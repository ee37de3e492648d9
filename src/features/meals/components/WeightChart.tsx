import { type ReactNode, useState } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { Circle, Line, Polygon, Polyline, Svg } from "react-native-svg";

import { AppText } from "../../../components/AppText";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { plotWeights } from "../../../domain/nutrition/weightPlot";
import type { WeightEntry } from "../../../models/nutrition";
import type { LocalDate } from "../../../models/time";

const HEIGHT = 132;
/** Half the line height of a tick label, so that labels centre on their lines. */
const INSET = 10;
const MAX_MARKER_COUNT = 20;

interface WeightChartProps {
  /** At least two, in date order. */
  entries: WeightEntry[];
  formatDate: (date: LocalDate) => string;
}

/** A line on a true time axis, which runs in the reading direction. */
export function WeightChart({
  entries,
  formatDate,
}: WeightChartProps): ReactNode {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { ticksKg, points } = plotWeights(entries);
  const scaleX = (x: number): number =>
    INSET + (I18nManager.isRTL ? 1 - x : x) * (width - 2 * INSET);
  const scaleY = (y: number): number => INSET + y * (HEIGHT - 2 * INSET);
  const formatPoints = (vertices: typeof points): string =>
    vertices.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" ");
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <Row gap="xs" style={styles.chart} aria-hidden>
      <View style={styles.ticks}>
        {ticksKg.map((tickKg) => (
          <AxisLabel key={tickKg} text={String(tickKg)} />
        ))}
      </View>
      <Fill onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {[0, 0.5, 1].map((y) => (
            <Line
              key={y}
              x1={0}
              x2={width}
              y1={scaleY(y)}
              y2={scaleY(y)}
              stroke={colors.outlineVariant}
              strokeDasharray={[3, 4]}
            />
          ))}
          <Polygon
            points={formatPoints([...points, { x: 1, y: 1 }, { x: 0, y: 1 }])}
            fill={colors.primary}
            fillOpacity={0.1}
          />
          <Polyline
            points={formatPoints(points)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {markers.map(({ x, y }) => (
            <Circle
              key={x}
              cx={scaleX(x)}
              cy={scaleY(y)}
              r={x === 1 ? 6 : 4}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <Row style={styles.dates}>
          <AxisLabel text={formatDate(entries[0].date)} />
          <AxisLabel text={formatDate(entries[entries.length - 1].date)} />
        </Row>
      </Fill>
    </Row>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="bodySmall" isMuted maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-start" },
  ticks: { height: HEIGHT, justifyContent: "space-between" },
  dates: { justifyContent: "space-between" },
});
