import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Fill, Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";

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
  const [backgroundColor, color] = {
    error: [colors.errorContainer, colors.onErrorContainer],
    warning: [colors.tertiaryContainer, colors.onTertiaryContainer],
    info: [colors.secondaryContainer, colors.onSecondaryContainer],
  }[severity];

  return (
    <Row
      role={severity === "error" ? "alert" : undefined}
      style={[styles.callout, { backgroundColor }]}
      testID={testID}
    >
      <Icon name={icon} color={color} />
      <Fill>
        {title !== undefined && (
          <AppText variant="titleMedium" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="bodySmall" color={color}>
          {message}
        </AppText>
      </Fill>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={styles.action}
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
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "32%",
    justifyContent: "center",
  },
});
