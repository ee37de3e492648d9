import { useSetAtom } from "jotai";
import { type ReactNode, useState, useTransition } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { SwitchRow } from "../../../components/SwitchRow";
import { StepScreen } from "../components/StepScreen";
import { finishOnboardingAtom } from "../finishOnboarding";

const PERMISSIONS = [
  { name: "notifications", icon: "bell-ring-outline", category: "sleep" },
  { name: "alarms", icon: "alarm", category: "wake" },
  { name: "location", icon: "map-marker-outline", category: "prayer" },
] as const;

export function PermissionsStep(): ReactNode {
  const { t } = useTranslation();
  const finishOnboarding = useSetAtom(finishOnboardingAtom);
  const [isRequested, setIsRequested] = useState({
    notifications: true,
    alarms: true,
    location: true,
  });
  const [isFinishing, startFinishing] = useTransition();
  const hasRequests = Object.values(isRequested).includes(true);

  return (
    <StepScreen
      title={t("onboarding.permissions.title")}
      subtitle={t("onboarding.permissions.subtitle")}
      footer={
        <AppButton
          label={t(
            hasRequests
              ? "onboarding.permissions.allow"
              : "onboarding.permissions.finish",
          )}
          isLarge
          isLoading={isFinishing}
          onPress={() => startFinishing(() => finishOnboarding(isRequested))}
          testID="finish-button"
        />
      }
      testID="permissions-screen"
    >
      {PERMISSIONS.map(({ name, icon, category }) => (
        <Card key={name} isList>
          <SwitchRow
            icon={icon}
            category={category}
            title={t(`onboarding.permissions.${name}.title`)}
            description={t(`onboarding.permissions.${name}.reason`)}
            isOn={isRequested[name]}
            onChange={(isOn) =>
              setIsRequested({ ...isRequested, [name]: isOn })
            }
            testID={`permission-${name}`}
          />
        </Card>
      ))}
      {!(isRequested.notifications && isRequested.alarms) && (
        <Callout
          severity="warning"
          icon="bell-off-outline"
          message={t("onboarding.permissions.risk")}
        />
      )}
    </StepScreen>
  );
}
