import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet } from "react-native";

import { useWakeDispatch } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import { Fill } from "../../../components/Row";
import { SkyText } from "../../../components/SkyText";
import { skyGradients, spacing } from "../../../components/theme/tokens";

/** Shown after a step has crashed, so it avoids the steps' layout, SVG and animation. */
export function PlainStopStep({ wakeId }: { wakeId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(wakeId);
  return (
    <Fill style={styles.screen} testID="wake-plain-stop-screen">
      <StatusBar barStyle="light-content" />
      <SkyText isCentered variant="headlineMedium" role="heading">
        {t("common.failure.crashTitle")}
      </SkyText>
      <SkyText isCentered variant="bodyLarge" maxFontSizeMultiplier={1.3}>
        {t("alarm.plainStop.message")}
      </SkyText>
      <AppButton
        label={t("alarm.plainStop.action")}
        variant="sky"
        isLarge
        onPress={() => dispatch({ type: "stopPressed" })}
        testID="plain-stop"
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: {
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: skyGradients.dawn[0],
  },
});
