import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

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
export function Sky({ phase, style, ...viewProps }: SkyProps): ReactNode {
  const [topColor, bottomColor] = skyGradients[phase];
  const background = {
    backgroundColor: topColor,
    experimental_backgroundImage: `linear-gradient(165deg, ${topColor}, ${bottomColor})`,
  };
  return <View style={[background, style]} {...viewProps} />;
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
