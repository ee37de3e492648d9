import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { LocalTime } from "../../models/time";
import { AppText } from "../AppText";
import { useAppTheme } from "../theme/themes";
import { radius, spacing } from "../theme/tokens";
import { TimeText } from "../TimeText";
import { Touchable } from "../Touchable";
import { useIsCompact } from "../useIsCompact";
import { TimePickerSheet } from "./TimePickerSheet";

interface TimeFieldProps {
  label: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
  /** Set inside a card or sheet, where the field needs the darker fill. */
  isOnSurface?: boolean;
  testID: string;
}

/** A large time tile that opens a picker. It fills its share of a `Row`. */
export function TimeField({
  label,
  time,
  onChange,
  isOnSurface,
  testID,
}: TimeFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.tile,
          { backgroundColor: isOnSurface ? colors.background : colors.surface },
        ]}
        testID={testID}
      >
        <AppText variant="bodySmall" isMuted maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        <TimeText
          time={time}
          variant={isCompact ? "headlineMedium" : "displaySmall"}
          maxFontSizeMultiplier={1.1}
        />
      </Touchable>
      {isPickerOpen && (
        <TimePickerSheet
          title={label}
          initialTime={time}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "space-between",
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
