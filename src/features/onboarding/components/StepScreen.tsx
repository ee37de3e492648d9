import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { spacing } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
  useStepNavigation,
} from "../steps";

/** The welcome screen is not counted. */
const STEP_COUNT = ONBOARDING_STEPS.length - 1;

interface StepScreenProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
  testID: string;
}

export function StepScreen({
  title,
  subtitle,
  footer,
  children,
  testID,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const isCompact = useIsCompact();
  const stepNumber = ONBOARDING_STEPS.indexOf(
    useRoute().name as OnboardingStep,
  );
  const progressLabel = t("onboarding.progress", {
    stepNumber,
    stepCount: STEP_COUNT,
  });

  return (
    <Screen
      title={
        <Row gap="lg" style={styles.progress}>
          <Fill>
            <ProgressBar
              label={progressLabel}
              progress={stepNumber / STEP_COUNT}
            />
          </Fill>
          <AppText variant="bodySmall" isMuted aria-hidden>
            {progressLabel}
          </AppText>
        </Row>
      }
      onBack={() => navigation.popTo(ONBOARDING_STEPS[stepNumber - 1])}
      footer={footer}
      testID={testID}
    >
      <View style={styles.heading}>
        <AppText
          variant={isCompact ? "headlineSmall" : "headlineLarge"}
          role="heading"
        >
          {title}
        </AppText>
        <AppText isMuted>{subtitle}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingEnd: spacing.md },
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
