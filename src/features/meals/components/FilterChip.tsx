import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";

interface FilterChipProps {
  label: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  selectedIcon?: "check" | "cancel";
  onPress: () => void;
  testID: string;
}

/** Unlike Paper's Chip, it has a 48 dp target and reports a checked state. */
export function FilterChip({
  label,
  isSelected,
  selectedIcon = "check",
  ...touchableProps
}: FilterChipProps): ReactNode {
  const { colors } = useAppTheme();
  const chipColors = isSelected
    ? {
        backgroundColor: colors.secondaryContainer,
        borderColor: colors.secondaryContainer,
      }
    : { borderColor: colors.outline };
  return (
    <Touchable
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Row gap="xs" style={[styles.chip, chipColors]}>
        {isSelected && (
          <Icon name={selectedIcon} size={18} color={colors.onSurface} />
        )}
        <AppText variant={isSelected ? "labelLarge" : "bodyMedium"}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  chip: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
