import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import type { BusyInterval } from "../../../domain/plan/busyIntervals";
import type { Weekday } from "../../../models/time";

interface OverlapCalloutProps {
  overlap: BusyInterval;
  weekday: Weekday;
}

export function OverlapCallout({
  overlap: { kind, startsAt, endsAt },
  weekday,
}: OverlapCalloutProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatter();
  return (
    <Callout
      severity="warning"
      icon={kind === "work" ? "briefcase-outline" : "power-sleep"}
      message={t(`gym.overlap.${kind}`, {
        weekday: formatWeekday(weekday),
        start: formatTime(startsAt),
        end: formatTime(endsAt),
      })}
      testID="workout-overlap"
    />
  );
}
