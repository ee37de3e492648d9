import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentPlanAtom } from "../../../atoms/plan";
import { Footnote } from "../../../components/Footnote";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { SleepLogPrompts } from "../../../components/sleep/SleepLogPrompts";
import { SleepNowButton } from "../../../components/sleep/SleepNowButton";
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
          <SleepNowButton testID="sleep-tab-sleep-now" />
          <CustomBedtimeCard plan={plan} />
          <SleepLogPrompts />
          <SleepWeekCard />
          <NightList plan={plan} />
          <Footnote>{t("sleep.bedtime.estimate")}</Footnote>
        </>
      ) : (
        <NoProfilePrompt />
      )}
    </Screen>
  );
}
