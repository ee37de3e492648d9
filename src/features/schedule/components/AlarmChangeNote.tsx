import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import { toLocalDate } from "../../../domain/time/localDate";
import type { DateOverride } from "../../../models/schedule";
import { rosterAtom } from "../atoms";
import { useDateEdits } from "../hooks/useDateEdits";

/** Names a coming alarm that was skipped or moved, and offers to restore it. */
export function AlarmChangeNote({
  override: { date, wakeTime, isAlarmOn },
}: {
  override: DateOverride;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const now = useAtomValue(currentMinuteAtom);
  const { alarmAt } = useAtomValue(rosterAtom).getWakingPeriod(date);
  const { setAlarmOn, resetAlarm } = useDateEdits(date);
  const isSkipped = isAlarmOn === false;
  if (alarmAt <= now || (!isSkipped && wakeTime === null)) return null;
  return (
    <Callout
      severity={isSkipped ? "warning" : "info"}
      icon={isSkipped ? "alarm-off" : "clock-edit-outline"}
      message={t(
        isSkipped ? "schedule.upcoming.skipped" : "schedule.upcoming.moved",
        {
          day: formatDate(toLocalDate(alarmAt)),
          time: formatTime(alarmAt),
        },
      )}
      action={{
        label: t("schedule.upcoming.restore"),
        onPress: isSkipped ? () => setAlarmOn(true) : resetAlarm,
      }}
      testID={`alarm-change-${date}`}
    />
  );
}
