import { type ReactNode, useId } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

import type { Timestamp } from "../models/time";
import { radius, skyGradients, type SkyPhase, spacing } from "./theme/tokens";

export function getSkyPhase(time: Timestamp): SkyPhase {
  const hour = new Date(time).getHours();
  if (hour >= 4 && hour < 9) return "dawn";
  if (hour >= 9 && hour < 17) return "day";
  if (hour >= 17 && hour < 20) return "dusk";
  return "night";
}

interface SkyProps extends ViewProps {
  phase: SkyPhase;
}

/** A view with a sky gradient behind its children. At most one per screen. */
export function Sky({
  phase,
  children,
  style,
  ...viewProps
}: SkyProps): ReactNode {
  const gradientId = useId();
  const [topColor, bottomColor] = skyGradients[phase];
  return (
    <View style={[{ backgroundColor: topColor }, style]} {...viewProps}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={topColor} />
              <Stop offset="1" stopColor={bottomColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function SkyCard({ style, ...skyProps }: SkyProps): ReactNode {
  return <Sky style={[styles.card, style]} {...skyProps} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.hero,
    overflow: "hidden",
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
  },
});
