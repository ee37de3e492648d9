import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import { useAppTheme } from "../../../components/theme/themes";
import { radius } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import type { WorkShift } from "../../../models/schedule";
import { getShiftStyle } from "../shiftStyle";

interface ShiftCellProps {
  dayNumber?: number;
  shift: WorkShift | null;
  /** Every shift, which decides this one's colour. */
  shifts: WorkShift[];
  /** Replaces the shift's icon. */
  icon?: IconName;
  /** Read by screen readers. */
  label: string;
  isToday?: boolean;
  isChanged?: boolean;
  onPress: () => void;
  testID: string;
}

/** Shows a shift by its colour, icon and start time. */
export function ShiftCell({
  dayNumber,
  shift,
  shifts,
  icon,
  label,
  isToday,
  isChanged,
  ...touchableProps
}: ShiftCellProps): ReactNode {
  const { colors, categories } = useAppTheme();
  const { splitTime } = useFormatter();
  const { category, icon: shiftIcon } = getShiftStyle(shifts, shift);
  const { foreground, container } = category
    ? categories[category]
    : { foreground: colors.outline, container: colors.background };
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.cell, { backgroundColor: container }]}>
        {isToday && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.todayOutline,
              { borderColor: colors.primary },
            ]}
          />
        )}
        {dayNumber !== undefined && (
          <AppText variant="labelLarge" maxFontSizeMultiplier={1.3}>
            {dayNumber}
          </AppText>
        )}
        <Icon name={icon ?? shiftIcon} size={14} color={foreground} />
        {(shift || dayNumber !== undefined) && (
          <AppText
            variant="labelSmall"
            color={foreground}
            maxFontSizeMultiplier={1}
            style={styles.time}
          >
            {shift && splitTime(shift.startTime).digits}
          </AppText>
        )}
        {isChanged && (
          <View
            style={[styles.changeMark, { backgroundColor: colors.primary }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 1.5 },
  cell: {
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  todayOutline: { borderWidth: 2, borderRadius: radius.chip },
  time: { minHeight: 16, fontSize: 11, lineHeight: 16 },
  changeMark: {
    position: "absolute",
    top: 4,
    end: 4,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
  },
});
