import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../models/routes";
import { plannedWakeTimeAtom } from "../atoms";
import { ExclusionSettings } from "../components/ExclusionSettings";
import { MealTimeSettings } from "../components/MealTimeSettings";
import { WeighInSettings } from "../components/WeighInSettings";

export function MealSettingsScreen({
  route,
}: RouteProps<"MealSettings">): ReactNode {
  const { t } = useTranslation();
  const wakeTime = useAtomValue(plannedWakeTimeAtom);
  return (
    <Screen title={t("meals.settings.title")} testID="meal-settings-screen">
      {wakeTime ? (
        <>
          {!route.params?.isWeighInOnly && (
            <>
              <ExclusionSettings />
              <MealTimeSettings wakeTime={wakeTime} />
            </>
          )}
          <WeighInSettings wakeTime={wakeTime} />
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
