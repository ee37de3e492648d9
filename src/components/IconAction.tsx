import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE, radius } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isTonal?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** An icon-only button. `label` is read by screen readers. */
export function IconAction({
  icon,
  label,
  color,
  isTonal,
  ...touchableProps
}: IconActionProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isTonal && { backgroundColor: colors.secondaryContainer },
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? colors.onSurface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
