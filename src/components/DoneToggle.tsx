import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { useAppTheme } from "./theme/themes";
import { MIN_TOUCH_SIZE } from "./theme/tokens";
import { Touchable } from "./Touchable";

interface DoneToggleProps {
  /** Names the item for screen readers. */
  title: string;
  isDone: boolean;
  onChange: (isDone: boolean) => void;
  testID?: string;
}

export function DoneToggle({
  title,
  isDone,
  onChange,
  testID,
}: DoneToggleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t("common.markDone", { title })}
      onPress={() => onChange(!isDone)}
      style={styles.target}
      testID={testID}
    >
      <Icon
        name={isDone ? "check-circle" : "circle-outline"}
        color={isDone ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
