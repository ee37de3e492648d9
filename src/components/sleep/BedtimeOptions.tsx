import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../atoms/clock";
import type { DayPlan } from "../../models/plan";
import { Row } from "../Row";
import { TimeOption } from "./TimeOption";
import { useSaveBedtime } from "./useSaveBedtime";

interface BedtimeOptionsProps {
  plan: DayPlan;
  isOnSky?: boolean;
}

export function BedtimeOptions({
  plan,
  isOnSky,
}: BedtimeOptionsProps): ReactNode {
  const { t } = useTranslation();
  const now = useAtomValue(currentMinuteAtom);
  const saveBedtime = useSaveBedtime(plan);
  return (
    <Row gap="sm" role="radiogroup" aria-label={t("sleep.bedtime.label")}>
      {plan.sleep.suggestions.map(({ bedAt, cycleCount, isPossible }) => (
        <TimeOption
          key={cycleCount}
          time={bedAt}
          caption={t("sleep.cycles", { count: cycleCount })}
          isSelected={bedAt === plan.sleep.bedAt}
          isOnSky={isOnSky}
          disabled={!isPossible || bedAt < now}
          onPress={() => saveBedtime(bedAt)}
          testID={`bedtime-${cycleCount}`}
        />
      ))}
    </Row>
  );
}
