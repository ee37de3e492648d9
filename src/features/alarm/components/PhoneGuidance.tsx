import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { Callout } from "../../../components/Callout";
import type { AlarmStatus } from "../../../models/wake";

/** Makers whose own battery managers stop apps in ways that no API reports. */
const GUIDE_BY_MANUFACTURER: Partial<
  Record<string, "autostart" | "appLaunch" | "sleepingApps">
> = {
  xiaomi: "autostart",
  oppo: "autostart",
  realme: "autostart",
  oneplus: "autostart",
  vivo: "autostart",
  huawei: "appLaunch",
  honor: "appLaunch",
  samsung: "sleepingApps",
};

/** What the app cannot check for itself on this phone. */
export function PhoneGuidance({ status }: { status: AlarmStatus }): ReactNode {
  const { t } = useTranslation();
  const { alarms, system } = useServices();

  if (status.mode !== "android") {
    const guide = status.readiness === "mayBeQuiet" ? "quiet" : "iphone";
    return (
      <Callout
        severity={guide === "quiet" ? "warning" : "info"}
        icon="volume-high"
        title={t("alarm.guidance.beforeBed")}
        message={t(`alarm.guidance.${guide}`)}
        testID="phone-guidance"
      />
    );
  }

  const guide = GUIDE_BY_MANUFACTURER[alarms.getManufacturer()];
  return (
    <Callout
      severity={guide ? "warning" : "info"}
      icon="cellphone-cog"
      title={guide && t("alarm.guidance.title")}
      message={t(`alarm.guidance.${guide ?? "forceStop"}`)}
      action={
        guide && {
          label: t("common.settings"),
          onPress: () => system.openAppSettings(),
        }
      }
      testID="phone-guidance"
    />
  );
}
