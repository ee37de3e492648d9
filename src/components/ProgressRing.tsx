import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  /** Centred in the ring. It must state the progress as text. */
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactNode {
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startsAtTop]} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={trackColor} />
          {progress > 0 && (
            <Circle
              {...ring}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  startsAtTop: { transform: [{ rotate: "-90deg" }] },
});
