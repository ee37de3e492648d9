import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../atoms/i18n";
import type { Weekday } from "../models/time";
import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { radius } from "./theme/tokens";

interface WeekdayCircleProps {
  weekday: Weekday;
  isFilled: boolean;
}

/** A weekday's short name in a circle as wide as its parent. */
export function WeekdayCircle({
  weekday,
  isFilled,
}: WeekdayCircleProps): ReactNode {
  const { colors } = useAppTheme();
  const { formatShortWeekday } = useFormatter();
  const [backgroundColor, color] = isFilled
    ? [colors.primary, colors.onPrimary]
    : [colors.surface, colors.onSurface];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <AppText
        variant={isFilled ? "labelSmall" : "bodySmall"}
        color={color}
        maxFontSizeMultiplier={1.1}
      >
        {formatShortWeekday(weekday)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
