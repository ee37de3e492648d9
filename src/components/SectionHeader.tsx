import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { MIN_TOUCH_SIZE, spacing } from "./theme/tokens";

export interface SectionHeaderProps {
  title: string;
  /** Muted text at the end, such as a count. */
  caption?: string;
  action?: Pick<
    ComponentProps<typeof AppButton>,
    "label" | "icon" | "onPress" | "testID"
  >;
}

/** Expects a parent with a gap of `spacing.md`, as `Screen` has. */
export function SectionHeader({
  title,
  caption,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="titleMedium" role="heading" style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="bodySmall" isMuted>
          {caption}
        </AppText>
      )}
      {action && <AppButton {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
