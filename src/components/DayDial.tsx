import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { DAY_MIN } from "../domain/time/units";
import { type Category, darkCategories, skyColors } from "./theme/tokens";

const VIEW_SIZE = 100;
const CENTER = VIEW_SIZE / 2;
const RADIUS = 43;
const STROKE_WIDTH = 8.5;

export interface DialSegment {
  category: Category;
  startMinuteOfDay: number;
  /** 0 draws a dot. */
  durationMin: number;
}

interface DayDialProps {
  segments: DialSegment[];
  markerMinuteOfDay: number;
  size: number;
  /** What the dial shows, for screen readers. */
  summary: string;
  children: ReactNode;
}

/** A 24-hour clock face with noon at the top, for use on a sky gradient. */
export function DayDial({
  segments,
  markerMinuteOfDay,
  size,
  summary,
  children,
}: DayDialProps): ReactNode {
  const marker = getPoint(markerMinuteOfDay);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Svg
        viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={skyColors.surface}
          strokeWidth={STROKE_WIDTH}
        />
        {segments.map((segment, index) => (
          <Path
            key={index}
            d={buildArcPath(segment)}
            fill="none"
            stroke={darkCategories[segment.category].foreground}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={6}
          fill={skyColors.text}
          stroke={skyColors.well}
          strokeWidth={1.5}
        />
      </Svg>
      {children}
    </View>
  );
}

function getPoint(minuteOfDay: number): { x: number; y: number } {
  const angleFromMidnight = (2 * Math.PI * minuteOfDay) / DAY_MIN;
  return {
    x: CENTER - RADIUS * Math.sin(angleFromMidnight),
    y: CENTER + RADIUS * Math.cos(angleFromMidnight),
  };
}

function buildArcPath({ startMinuteOfDay, durationMin }: DialSegment): string {
  const start = getPoint(startMinuteOfDay);
  // SVG omits an arc whose ends coincide.
  const end = getPoint(startMinuteOfDay + Math.max(1, durationMin));
  const largeArcFlag = durationMin > DAY_MIN / 2 ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
});
