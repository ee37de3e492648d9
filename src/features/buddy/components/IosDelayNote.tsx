import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { Callout } from "../../../components/Callout";

/** iOS decides when a held upload starts. */
export function IosDelayNote(): ReactNode {
  const { t } = useTranslation();
  if (useServices().system.getPlatform() !== "ios") return null;
  return (
    <Callout
      severity="info"
      icon="clock-alert-outline"
      message={t("buddy.iosDelay")}
      testID="buddy-ios-delay"
    />
  );
}
