import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { CategoryIcon } from "./CategoryIcon";
import type { IconName } from "./Icon";
import { type Category, spacing } from "./theme/tokens";

interface EmptyStateProps {
  icon: IconName;
  category?: Category;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** An empty, failed or locked state, with the action that resolves it. */
export function EmptyState({
  icon,
  category,
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state} testID={testID}>
      <CategoryIcon icon={icon} category={category} size={72} />
      <AppText variant="titleLarge" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText isMuted isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <AppButton
          {...action}
          style={styles.action}
          testID={testID && `${testID}-action`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
