import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { calculateSleepMin } from "../../../domain/sleep/bedtime";
import type { DayPlan } from "../../../models/plan";
import { CustomBedtimeSheet } from "./CustomBedtimeSheet";
import { VerdictTag } from "./VerdictTag";

export function CustomBedtimeCard({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { bedAt, wakeAt, isChosenByUser } = plan.sleep;
  const summary = t("sleep.bedtime.summary", {
    time: formatTime(bedAt),
    duration: formatDuration(calculateSleepMin(bedAt, wakeAt)),
  });

  return (
    <Card isList>
      <ListRow
        icon="bed-clock"
        category="sleep"
        title={t("sleep.bedtime.own")}
        description={isChosenByUser ? summary : t("sleep.bedtime.ownHint")}
        trailing={
          isChosenByUser ? (
            <VerdictTag bedAt={bedAt} wakeAt={wakeAt} />
          ) : undefined
        }
        onPress={() => setIsSheetOpen(true)}
        testID="custom-bedtime"
      />
      {isSheetOpen && (
        <CustomBedtimeSheet plan={plan} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
