import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { AlarmGroup } from "../components/AlarmGroup";
import { AppGroup } from "../components/AppGroup";
import { PlanGroup } from "../components/PlanGroup";
import { PremiumGroup } from "../components/PremiumGroup";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.settings")} testID="settings-screen">
      <PlanGroup />
      <AlarmGroup />
      <PremiumGroup />
      <AppGroup />
    </Screen>
  );
}
