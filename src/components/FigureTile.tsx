import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { type Category, radius, spacing } from "./theme/tokens";
import { useHasLargeText } from "./useHasLargeText";

interface FigureTileProps {
  label: string;
  value: string;
  category: Category;
}

/** A labelled figure. Up to three share a wrapping `Row` equally. */
export function FigureTile({
  label,
  value,
  category,
}: FigureTileProps): ReactNode {
  const { foreground, container } = useAppTheme().categories[category];
  const flexBasis = useHasLargeText() ? "100%" : "30%";
  return (
    <View
      accessible
      style={[styles.tile, { flexBasis, backgroundColor: container }]}
    >
      <AppText variant="titleMedium" color={foreground} isCentered>
        {value}
      </AppText>
      <AppText variant="bodySmall" color={foreground} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: "stretch",
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
});
