import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Row } from "../../../components/Row";
import { spacing } from "../../../components/theme/tokens";

interface TargetBarProps {
  label: string;
  value: string;
  target: string;
  progress: number;
  color: string;
}

export function TargetBar({
  value,
  target,
  ...barProps
}: TargetBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Row gap="xs" wraps style={styles.labels}>
        <AppText variant="labelLarge">{barProps.label}</AppText>
        <AppText variant="bodySmall" isMuted>
          {t("meals.targets.progress", { value, target })}
        </AppText>
      </Row>
      <ProgressBar {...barProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { justifyContent: "space-between" },
});
