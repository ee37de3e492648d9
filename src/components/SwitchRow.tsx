import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow, type ListRowContent } from "./ListRow";
import { useAppTheme } from "./theme/themes";
import { radius } from "./theme/tokens";

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. Its indicator follows Material 3, as Paper's does not. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme();
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <View
            style={[
              isOn ? styles.thumbOn : styles.thumbOff,
              { backgroundColor: isOn ? colors.onPrimary : colors.outline },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  thumbOn: {
    width: 24,
    height: 24,
    marginEnd: 2,
    alignSelf: "flex-end",
    borderRadius: radius.pill,
  },
  thumbOff: {
    width: 16,
    height: 16,
    marginStart: 6,
    borderRadius: radius.pill,
  },
});
