import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { getBackupTime } from "../../../domain/wake/wakeDeadlines";
import { getWakeExpiry } from "../../../domain/wake/wakeRules";
import type { WakeState } from "../../../models/wake";
import { CountdownRing } from "../components/CountdownRing";
import { StepScreen } from "../components/StepScreen";

interface AwaitingBackupStepProps {
  state: WakeState;
  onClose: () => void;
}

export function AwaitingBackupStep({
  state,
  onClose,
}: AwaitingBackupStepProps): ReactNode {
  const { t } = useTranslation();
  const backupAt = getBackupTime(state);
  const time = useFormatter().formatTime(backupAt);
  const hasBackup = backupAt < getWakeExpiry(state.wake);
  return (
    <StepScreen
      title={t("alarm.backup.waitingTitle")}
      message={hasBackup ? t("alarm.backup.ringsAt", { time }) : undefined}
      footer={
        <AppButton
          label={t("common.close")}
          variant="skyText"
          isLarge
          onPress={onClose}
          testID="wake-close"
        />
      }
      testID="wake-awaiting-backup-screen"
    >
      <CountdownRing state={state} />
    </StepScreen>
  );
}
