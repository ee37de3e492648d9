import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useAppTheme } from "./theme/themes";
import { radius, spacing } from "./theme/tokens";

interface CardProps extends ViewProps {
  /** For `ListRow` children, which bring their own padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        isList ? styles.list : styles.padded,
        { backgroundColor: colors.surface },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs },
});
