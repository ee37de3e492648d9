import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "./theme/tokens";

/** Wraps its `Chip` children, whose touch targets space the rows. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return (
    <View role="radiogroup" style={[styles.group, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
