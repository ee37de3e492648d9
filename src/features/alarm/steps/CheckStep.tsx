import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWakeDispatch } from "../../../atoms/wake";
import type { WakeState } from "../../../models/wake";
import { AwakeButton } from "../components/AwakeButton";
import { CountdownRing } from "../components/CountdownRing";
import { StepScreen } from "../components/StepScreen";

export function CheckStep({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(state.wake.id);
  return (
    <StepScreen
      title={t("alarm.check.title")}
      message={t("alarm.check.message")}
      footer={
        <AwakeButton
          onPress={() => dispatch({ type: "checkPressed" })}
          testID="check-button"
        />
      }
      testID="wake-check-screen"
    >
      <CountdownRing state={state} />
    </StepScreen>
  );
}
