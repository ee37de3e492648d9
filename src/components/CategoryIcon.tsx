import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { useAppTheme } from "./theme/themes";
import { type Category, radius } from "./theme/tokens";

interface CategoryIconProps {
  icon: IconName;
  /** Defaults to the primary colour. */
  category?: Category;
  size?: number;
}

export function CategoryIcon({
  icon,
  category,
  size = 40,
}: CategoryIconProps): ReactNode {
  const { colors, categories } = useAppTheme();
  const { foreground, container } = category
    ? categories[category]
    : { foreground: colors.primary, container: colors.secondaryContainer };
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: container },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
