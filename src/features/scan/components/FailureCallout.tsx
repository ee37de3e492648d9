import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { Callout } from "../../../components/Callout";
import type { IconName } from "../../../components/Icon";
import { logError } from "../../../core/logError";
import type { ScanFailure } from "../../../models/scan";

const APPEARANCE_BY_FAILURE = {
  offline: { icon: "wifi-off", titleKey: "offline" },
  cameraDenied: { icon: "camera-off-outline", titleKey: "camera" },
  cameraMissing: { icon: "camera-off-outline", titleKey: "camera" },
  invalidPhoto: { icon: "image-broken-variant", titleKey: "photo" },
  unreadable: { icon: "image-search-outline", titleKey: "photo" },
  timeout: { icon: "timer-sand", titleKey: "photo" },
  unavailable: { icon: "cloud-off-outline", titleKey: "photo" },
} as const satisfies Record<ScanFailure, { icon: IconName; titleKey: string }>;

export function FailureCallout({
  failure,
}: {
  failure: ScanFailure;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { icon, titleKey } = APPEARANCE_BY_FAILURE[failure];
  const settingsAction = {
    label: t("common.settings"),
    onPress: () =>
      system
        .openAppSettings()
        .catch((error) => logError("Opening the app settings", error)),
  };
  return (
    <Callout
      severity={failure === "offline" ? "warning" : "error"}
      icon={icon}
      title={t(`scan.failureTitles.${titleKey}`)}
      message={t(`scan.failureHints.${failure}`)}
      action={failure === "cameraDenied" ? settingsAction : undefined}
      testID="scan-failure"
    />
  );
}
