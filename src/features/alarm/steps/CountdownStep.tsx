import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWakeDispatch } from "../../../atoms/wake";
import type { Timestamp } from "../../../models/time";
import type { WakeState } from "../../../models/wake";
import { AwakeButton } from "../components/AwakeButton";
import { CountdownRing } from "../components/CountdownRing";
import { StepCaption } from "../components/StepCaption";
import { StepIndicator } from "../components/StepIndicator";
import { StepScreen } from "../components/StepScreen";

export function CountdownStep({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(state.wake.id);
  return (
    <StepScreen
      header={<StepIndicator state={state} />}
      title={t(`alarm.countdown.${getPartOfDay(state.phaseStartedAt)}`)}
      message={t("alarm.countdown.message")}
      footer={
        <>
          <StepCaption>{t("alarm.countdown.note")}</StepCaption>
          <AwakeButton
            onPress={() => dispatch({ type: "awakePressed" })}
            testID="awake-button"
          />
        </>
      }
      testID="wake-countdown-screen"
    >
      <CountdownRing state={state} />
    </StepScreen>
  );
}

function getPartOfDay(time: Timestamp): "morning" | "afternoon" | "evening" {
  const hour = new Date(time).getHours();
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
