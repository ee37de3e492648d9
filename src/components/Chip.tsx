import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { type Category, MIN_TOUCH_SIZE, radius, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  role?: "radio" | "checkbox";
  icon?: IconName;
  /** Replaces `icon` while the chip is selected. */
  selectedIcon?: IconName;
  /** Fills the chip with the category's colour, selected or not. */
  category?: Category;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
}

/** Unlike Paper's Chip, it has a 48 dp target, wraps its label and reports a checked state. */
export function Chip({
  label,
  role = "radio",
  icon,
  selectedIcon = "check",
  category,
  isSelected,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors, categories } = useAppTheme();
  const leadingIcon = isSelected ? selectedIcon : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          { borderColor: isSelected ? colors.primary : colors.outline },
          isSelected && { backgroundColor: colors.secondaryContainer },
          category && { backgroundColor: categories[category].container },
        ]}
      >
        {leadingIcon && (
          <Icon name={leadingIcon} size={18} color={colors.onSurface} />
        )}
        <AppText
          variant={isSelected ? "labelLarge" : "bodyMedium"}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  chip: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
