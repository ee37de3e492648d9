import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "./theme/themes";
import { radius } from "./theme/tokens";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A greater value shows a full bar. */
  progress: number;
  color?: string;
}

export function ProgressBar({
  label,
  progress,
  color,
}: ProgressBarProps): ReactNode {
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
