import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { useWakeDispatch } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import type { Wake } from "../../../models/wake";
import { StepIcon } from "../components/StepIcon";
import { StepScreen } from "../components/StepScreen";

/** Offers to cancel the work alarm of someone whom a Sleep Now alarm has just woken. */
export function RedundantWakeStep({ wake }: { wake: Wake }): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(wake.dueAt);
  const dispatch = useWakeDispatch(wake.id);
  return (
    <StepScreen
      title={t("alarm.redundant.title")}
      message={t("alarm.redundant.message", { time })}
      footer={
        <>
          <AppButton
            label={t("alarm.redundant.cancel")}
            variant="sky"
            isLarge
            onPress={() => dispatch({ type: "cancelled" })}
            testID="redundant-cancel"
          />
          <AppButton
            label={t("alarm.redundant.keep")}
            variant="skyText"
            onPress={() => dispatch({ type: "noticeDismissed" })}
            testID="redundant-keep"
          />
        </>
      }
      testID="wake-redundant-screen"
    >
      <StepIcon name="weather-sunset-up" />
    </StepScreen>
  );
}
