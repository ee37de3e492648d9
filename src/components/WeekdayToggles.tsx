import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../atoms/i18n";
import { type Weekday, WEEKDAYS } from "../models/time";
import { MIN_TOUCH_SIZE } from "./theme/tokens";
import { Touchable } from "./Touchable";
import { WeekdayCircle } from "./WeekdayCircle";

interface WeekdayTogglesProps {
  selectedWeekdays: readonly Weekday[];
  onToggle: (weekday: Weekday) => void;
}

export function WeekdayToggles({
  selectedWeekdays,
  onToggle,
}: WeekdayTogglesProps): ReactNode {
  const { formatWeekday } = useFormatter();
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
            <WeekdayCircle weekday={weekday} isFilled={isSelected} />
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
});
