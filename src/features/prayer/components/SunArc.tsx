import type { ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { Circle, Line, Polyline, Svg } from "react-native-svg";

import { skyColors } from "../../../components/theme/tokens";
import { HOUR_MS } from "../../../domain/time/units";
import { PRAYER_NAMES, type PrayerDay } from "../../../models/prayer";
import type { Timestamp } from "../../../models/time";

const WIDTH = 320;
const HEIGHT = 76;
const INSET = 13;
const SEGMENT_COUNT = 48;

interface SunArcProps {
  times: PrayerDay["times"];
  now: Timestamp;
}

/** The sun's path from Fajr to Isha. Decorative: the list below has the same times. */
export function SunArc({ times, now }: SunArcProps): ReactNode {
  const durationMs = times.isha - times.fajr;
  // The sine of the sun's altitude is linear in the cosine of its hour angle.
  const getElevation = (time: Timestamp): number =>
    Math.cos((Math.PI * (time - times.dhuhr)) / (12 * HOUR_MS));
  const minElevation = Math.min(
    getElevation(times.fajr),
    getElevation(times.isha),
  );
  const getPoint = (time: Timestamp): { cx: number; cy: number } => ({
    cx: INSET + ((WIDTH - 2 * INSET) * (time - times.fajr)) / durationMs,
    cy:
      INSET +
      ((HEIGHT - 2 * INSET) * (1 - getElevation(time))) / (1 - minElevation),
  });
  const arcPoints = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const { cx, cy } = getPoint(
      times.fajr + (durationMs * index) / SEGMENT_COUNT,
    );
    return `${cx},${cy}`;
  });
  const horizonY = getPoint(times.maghrib).cy;

  return (
    <View
      style={[styles.arc, I18nManager.isRTL && styles.mirrored]}
      aria-hidden
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x1={0}
          x2={WIDTH}
          y1={horizonY}
          y2={horizonY}
          stroke={skyColors.outline}
        />
        <Polyline
          points={arcPoints.join(" ")}
          fill="none"
          stroke={skyColors.text}
          strokeOpacity={0.55}
          strokeWidth={2}
        />
        {PRAYER_NAMES.map((name) => (
          <Circle
            key={name}
            {...getPoint(times[name])}
            r={4}
            fill={skyColors.text}
          />
        ))}
        {now >= times.fajr && now <= times.isha && (
          <>
            <Circle
              {...getPoint(now)}
              r={INSET}
              fill={skyColors.accent}
              fillOpacity={0.25}
            />
            <Circle {...getPoint(now)} r={8} fill={skyColors.accent} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { width: "100%", aspectRatio: WIDTH / HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
});
