import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "./theme/tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  wraps?: boolean;
}

/** Lays its children out in reading order, vertically centred. */
export function Row({
  gap = "md",
  wraps,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wraps && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Takes the remaining space of its parent. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
