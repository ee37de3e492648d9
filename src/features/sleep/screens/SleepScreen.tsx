import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentPlanAtom } from "../../../atoms/plan";
import { AppText } from "../../../components/AppText";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { SleepLogPrompts } from "../../../components/sleep/SleepLogPrompts";
import { BedtimeCard } from "../components/BedtimeCard";
import { CustomBedtimeCard } from "../components/CustomBedtimeCard";
import { NightList } from "../components/NightList";
import { SleepWeekCard } from "../components/SleepWeekCard";

export function SleepScreen(): ReactNode {
  const { t } = useTranslation();
  const plan = useAtomValue(currentPlanAtom);
  return (
    <Screen kind="tab" title={t("common.tabs.Sleep")} testID="sleep-screen">
      {plan ? (
        <>
          <BedtimeCard plan={plan} />
          <CustomBedtimeCard plan={plan} />
          <SleepLogPrompts />
          <SleepWeekCard />
          <NightList plan={plan} />
          <AppText variant="bodySmall" isMuted isCentered>
            {t("sleep.bedtime.estimate")}
          </AppText>
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
