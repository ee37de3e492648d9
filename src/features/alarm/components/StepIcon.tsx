import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../../../components/Icon";
import { radius, skyColors } from "../../../components/theme/tokens";

export function StepIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={styles.circle}>
      <Icon name={name} size={88} color={skyColors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    padding: 44,
    borderRadius: radius.pill,
    backgroundColor: skyColors.surface,
  },
});
