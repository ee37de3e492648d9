import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius, skyColors, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface AppButtonProps {
  label: string;
  onPress: () => void;
  /** `sky` and `skyText` are for use on a sky gradient. */
  variant?:
    "filled" | "tonal" | "text" | "danger" | "dangerText" | "sky" | "skyText";
  /** For the screen's one primary action. */
  isLarge?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Unlike Paper's Button, it wraps a long label instead of truncating it. */
export function AppButton({
  label,
  onPress,
  variant = "filled",
  isLarge,
  icon,
  isLoading,
  disabled,
  style,
  testID,
}: AppButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = {
    filled: [colors.primary, colors.onPrimary],
    tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
    text: ["transparent", colors.primary],
    danger: [colors.error, colors.onError],
    dangerText: ["transparent", colors.error],
    sky: [skyColors.accent, skyColors.onAccent],
    skyText: ["transparent", skyColors.text],
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isLarge ? "titleMedium" : "labelLarge"}
        color={color}
        isCentered
        // A footer's button must leave room for the content above it.
        maxFontSizeMultiplier={isLarge ? 1.5 : 1.7}

        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 80,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
