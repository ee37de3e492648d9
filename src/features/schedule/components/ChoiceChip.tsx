import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useAppTheme } from "../../../components/theme/themes";
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import type { ShiftStyle } from "../shiftStyle";

interface ChoiceChipProps extends Partial<ShiftStyle> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
}

/** One option of a radio group. Unlike Paper's Chip, it is 48 dp high and wraps its label. */
export function ChoiceChip({
  label,
  icon,
  category,
  isSelected,
  ...touchableProps
}: ChoiceChipProps): ReactNode {
  const { colors, categories } = useAppTheme();
  const backgroundColor = category
    ? categories[category].container
    : colors.surfaceVariant;
  const leadingIcon = isSelected ? "check" : icon;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.chip,
        {
          backgroundColor,
          borderColor: isSelected ? colors.primary : backgroundColor,
        },
      ]}
      {...touchableProps}
    >
      {leadingIcon && (
        <Icon name={leadingIcon} size={18} color={colors.onSurface} />
      )}
      <AppText variant="labelMedium" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
