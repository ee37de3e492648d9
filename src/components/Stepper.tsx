import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Row } from "./Row";

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  testID: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  testID,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconAction
        icon="minus"
        isTonal
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        testID={`${testID}-decrease`}
      />
      <AppText
        variant="titleMedium"
        isCentered
        aria-live="polite"
        style={styles.value}
        testID={testID}
      >
        {formatValue(value)}
      </AppText>
      <IconAction
        icon="plus"
        isTonal
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        testID={`${testID}-increase`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 60 },
});
