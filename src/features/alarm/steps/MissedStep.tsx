import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWakeDispatch } from "../../../atoms/wake";
import { useTimeoutText } from "../../../components/alarm/useTimeoutText";
import { AppButton } from "../../../components/AppButton";
import type { WakeState } from "../../../models/wake";
import { StepIcon } from "../components/StepIcon";
import { StepScreen } from "../components/StepScreen";

export function MissedStep({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(state.wake.id);
  return (
    <StepScreen
      {...useTimeoutText(state)}
      footer={
        <AppButton
          label={t("common.continue")}
          variant="sky"
          isLarge
          onPress={() => dispatch({ type: "noticeDismissed" })}
          testID="wake-close"
        />
      }
      testID="wake-missed-screen"
    >
      <StepIcon name="alarm-off" />
    </StepScreen>
  );
}
