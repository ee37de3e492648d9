import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useHasLargeText } from "./useHasLargeText";

interface CalloutProps {
  severity: "error" | "warning" | "info";
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** An inline banner that names a cause and offers the action that resolves it. */
export function Callout({
  severity,
  icon,
  title,
  message,
  action,
  testID,
}: CalloutProps): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useHasLargeText();
  useAnnouncement(severity === "error" ? (title ?? message) : null);
  const [backgroundColor, color] = {
    error: [colors.errorContainer, colors.onErrorContainer],
    warning: [colors.tertiaryContainer, colors.onTertiaryContainer],
    info: [colors.secondaryContainer, colors.onSecondaryContainer],
  }[severity];

  return (
    <Row
      role={severity === "error" ? "alert" : undefined}
      style={[styles.callout, isStacked && styles.stacked, { backgroundColor }]}
      testID={testID}
    >
      <Icon name={icon} color={color} />
      <View style={!isStacked && styles.inlineText}>
        {title !== undefined && (
          <AppText variant="titleMedium" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="bodySmall" color={color}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, !isStacked && styles.inlineAction]}
          testID={testID && `${testID}-action`}
        >
          <AppText variant="labelLarge" color={color} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  stacked: { flexDirection: "column", alignItems: "flex-start", gap: 0 },
  inlineText: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  inlineAction: { maxWidth: "32%", marginVertical: -6 },
});
