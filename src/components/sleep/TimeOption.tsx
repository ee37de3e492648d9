import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../atoms/i18n";
import type { Timestamp } from "../../models/time";
import { AppText } from "../AppText";
import { useAppTheme } from "../theme/themes";
import {
  lightCategories,
  MIN_TOUCH_SIZE,
  radius,
  skyColors,
  spacing,
} from "../theme/tokens";
import { Touchable } from "../Touchable";
import { useHasLargeText } from "../useHasLargeText";

interface TimeOptionProps {
  time: Timestamp;
  caption: string;
  isSelected: boolean;
  isOnSky?: boolean;
  disabled: boolean;
  onPress: () => void;
  testID: string;
}

/** One of a row of suggested times. */
export function TimeOption({
  time,
  caption,
  isSelected,
  isOnSky,
  ...touchableProps
}: TimeOptionProps): ReactNode {
  const { colors, categories } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const flexBasis = hasLargeText ? "100%" : "30%";
  const { formatTime } = useFormatter();
  const { foreground, container } = isOnSky
    ? lightCategories.sleep
    : categories.sleep;
  const unselected = isOnSky
    ? { text: skyColors.text, border: skyColors.outline }
    : { text: colors.onSurface, border: colors.outlineVariant };
  const { text, border } = isSelected
    ? { text: foreground, border: foreground }
    : unselected;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.option,
        { flexBasis, borderColor: border },
        isSelected && { backgroundColor: container },
      ]}
      {...touchableProps}
    >
      <AppText
        variant="titleMedium"
        color={text}
        isCentered
        maxFontSizeMultiplier={hasLargeText ? 2 : 1.1}
      >
        {formatTime(time)}
      </AppText>
      <AppText variant="bodySmall" color={text} isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,

    alignSelf: "stretch",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
