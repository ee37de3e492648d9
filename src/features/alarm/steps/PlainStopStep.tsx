import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useWakeDispatch } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import { Fill } from "../../../components/Row";
import { skyGradients, spacing } from "../../../components/theme/tokens";
import { SkyText } from "../components/SkyText";

/** Shown after a step has crashed, so it avoids the steps' layout, SVG and animation. */
export function PlainStopStep({ wakeId }: { wakeId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(wakeId);
  return (
    <Fill style={styles.screen} testID="wake-plain-stop-screen">
      <SkyText variant="headlineMedium" role="heading">
        {t("common.failure.crashTitle")}
      </SkyText>
      <SkyText variant="bodyLarge">{t("alarm.plainStop.message")}</SkyText>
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
