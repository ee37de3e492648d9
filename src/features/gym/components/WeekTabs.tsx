import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { useAppTheme } from "../../../components/theme/themes";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { WeekdayCircle } from "../../../components/WeekdayCircle";
import type { GymPlanDay } from "../../../models/gym";
import { type Weekday, WEEKDAYS } from "../../../models/time";

interface WeekTabsProps {
  days: readonly GymPlanDay[];
  selectedWeekday: Weekday;
  onSelect: (weekday: Weekday) => void;
}

/** Workout days are filled, and the selected day is underlined. */
export function WeekTabs({
  days,
  selectedWeekday,
  onSelect,
}: WeekTabsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatShortWeekday } = useFormatter();

  return (
    <View role="tablist" style={styles.tabs}>
      {WEEKDAYS.map((weekday) => {
        const day = days.find(({ workout }) => workout.weekday === weekday);

        const isSelected = weekday === selectedWeekday;
        return (
          <Touchable
            key={weekday}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${formatShortWeekday(weekday)} · ${t(day ? `gym.focus.${day.focus}` : "gym.restDay.title")}`}
            onPress={() => onSelect(weekday)}
            style={styles.tab}
            testID={`gym-day-${weekday}`}
          >
            <WeekdayCircle weekday={weekday} isFilled={day !== undefined} />
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.primary },
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: 3,
    marginBottom: -spacing.xs,
  },
  tab: { flex: 1, maxWidth: 56, minHeight: MIN_TOUCH_SIZE, gap: spacing.xs },

  indicator: { width: 20, height: 4, alignSelf: "center", borderRadius: 2 },
});
