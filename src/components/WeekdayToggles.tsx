import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../atoms/i18n";
import { type Weekday, WEEKDAYS } from "../models/time";
import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface WeekdayTogglesProps {
  selectedWeekdays: readonly Weekday[];
  onToggle: (weekday: Weekday) => void;
}

export function WeekdayToggles({
  selectedWeekdays,
  onToggle,
}: WeekdayTogglesProps): ReactNode {
  const { colors } = useAppTheme();
  const { formatWeekday, formatShortWeekday } = useFormatter();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday)}
            onPress={() => onToggle(weekday)}
            testID={`weekday-${weekday}`}
            style={styles.target}
          >
            <View
              style={[
                styles.circle,
                {
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                },
              ]}
            >
              <AppText
                variant={isSelected ? "labelSmall" : "bodySmall"}
                color={isSelected ? colors.onPrimary : colors.onSurface}
                maxFontSizeMultiplier={1.1}
              >
                {formatShortWeekday(weekday)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: 3 },
  target: {
    flex: 1,
    maxWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  circle: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
