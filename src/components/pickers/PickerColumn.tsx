import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../AppText";
import { useAppTheme } from "../theme/themes";
import { fontFamilies, radius, spacing } from "../theme/tokens";

interface PickerColumnProps {
  label: string;
  min: number;
  max: number;
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  /** The column's share of its row. */
  flex?: number;
  testID: string;
}

/** One native picker over the integers from `min` to `max`. */
export function PickerColumn({
  label,
  min,
  max,
  value,
  formatValue = String,
  onChange,
  flex = 1,
  testID,
}: PickerColumnProps): ReactNode {
  const { colors } = useAppTheme();
  const options = Array.from(
    { length: max - min + 1 },
    (_, index) => min + index,
  );
  return (
    <View style={[styles.column, { flex }]}>
      <AppText
        variant="labelMedium"
        isMuted
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
      <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={String(value)}
          onValueChange={(selected) => onChange(Number(selected))}
          dropdownIconColor={colors.onSurfaceVariant}
          style={[
            styles.picker,
            styles.item,
            { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
          ]}
          itemStyle={styles.item}
          testID={testID}
        >
          {options.map((option) => (
            <Picker.Item
              key={option}
              value={String(option)}
              label={formatValue(option)}
              color={colors.onSurface}
              style={{ ...styles.item, backgroundColor: colors.surfaceVariant }}
            />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  frame: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
    overflow: "hidden",
  },
  picker: { minHeight: 56, borderWidth: 0 },
  item: { fontFamily: fontFamilies.medium, fontSize: 18 },
});
