import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string | number> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each segment gets `${testID}-${value}`. */
  testID: string;
}

/** Unlike Paper's SegmentedButtons, it wraps long labels and is 48 dp high. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              { borderColor: colors.outline },
              isSelected && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            <AppText
              variant={isSelected ? "labelLarge" : "bodyMedium"}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.hero,
    overflow: "hidden",
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  divided: { borderStartWidth: 1 },
});
