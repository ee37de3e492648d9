import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isBarcodeRequiredAtom } from "../../../atoms/wake";
import { Row } from "../../../components/Row";
import { radius, skyColors } from "../../../components/theme/tokens";
import { getStepProgress } from "../../../domain/wake/alarmSelectors";
import type { WakeState } from "../../../models/wake";

export function StepIndicator({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const progress = getStepProgress(state, useAtomValue(isBarcodeRequiredAtom));
  if (progress.stepCount === 1) return null;
  return (
    <Row
      gap="sm"
      accessible
      role="img"
      aria-label={t("alarm.step", progress)}
      style={styles.row}
    >
      {Array.from({ length: progress.stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, index < progress.stepNumber && styles.reached]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  bar: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: skyColors.outline,
  },
  reached: { backgroundColor: skyColors.accent },
});
