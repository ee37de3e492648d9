import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { prayerSettingsAtom } from "../../../atoms/prayer";
import { AppButton } from "../../../components/AppButton";
import { ErrorBoundary } from "../../../components/ErrorBoundary";
import { AdhkarReader } from "../../../components/prayer/AdhkarReader";
import { useSecondsUntil } from "../../../components/useSecondsUntil";
import { formatCountdown } from "../../../core/i18n/Formatter";
import { getCheckTime } from "../../../domain/wake/wakeDeadlines";
import type { WakeState } from "../../../models/wake";
import { StepCaption } from "../components/StepCaption";
import { StepIcon } from "../components/StepIcon";
import { StepScreen } from "../components/StepScreen";

interface AwaitingCheckStepProps {
  state: WakeState;
  onClose: () => void;
}

export function AwaitingCheckStep({
  state,
  onClose,
}: AwaitingCheckStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      title={t("alarm.awaitingCheck.title")}
      message={<CheckCountdown state={state} />}
      footer={
        <>
          <StepCaption>{t("alarm.awaitingCheck.note")}</StepCaption>
          <AppButton
            label={t("common.continue")}
            variant="sky"
            isLarge
            onPress={onClose}
            testID="wake-close"
          />
        </>
      }
      testID="wake-awaiting-check-screen"
    >
      {/* The reader is optional: its failure must not offer the plain stop. */}
      <ErrorBoundary renderFallback={renderSunrise}>
        <WakingAdhkar />
      </ErrorBoundary>
    </StepScreen>
  );
}

function renderSunrise(): ReactNode {
  return <StepIcon name="weather-sunset-up" />;
}

function WakingAdhkar(): ReactNode {
  const { isEnabled } = useAtomValue(prayerSettingsAtom);
  return isEnabled ? <AdhkarReader occasion="waking" /> : renderSunrise();
}

function CheckCountdown({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const secondCount = useSecondsUntil(getCheckTime(state));
  return t("alarm.awaitingCheck.message", {
    countdown: formatCountdown(secondCount),
  });
}
