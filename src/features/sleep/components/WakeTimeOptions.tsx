import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { alarmStatusAtom } from "../../../atoms/wake";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Row";
import { TimeOption } from "../../../components/sleep/TimeOption";
import { skyColors } from "../../../components/theme/tokens";
import {
  addExtraAlarm,
  removeExtraAlarm,
} from "../../../core/database/repositories/wakeRepository";
import { calculateTimeInBedMs } from "../../../domain/sleep/bedtime";
import type { Timestamp } from "../../../models/time";
import { sleepNowAlarmAtom } from "../atoms";

/** One cycle is a nap. */
const CYCLE_COUNTS = [1, 2, 3, 4, 5, 6];

export function WakeTimeOptions({ bedAt }: { bedAt: Timestamp }): ReactNode {
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const now = useAtomValue(currentMinuteAtom);
  const selectedTime = useAtomValue(sleepNowAlarmAtom)?.ringAt;
  const workWake = useAtomValue(alarmStatusAtom)?.registeredWakes.find(
    (wake) => wake.kind === "work",
  );

  function toggleAlarm(ringAt: Timestamp): void {
    writeDatabase((database) =>
      ringAt === selectedTime
        ? removeExtraAlarm(database, "sleepNow")
        : addExtraAlarm(database, { kind: "sleepNow", ringAt }),
    );
  }

  return (
    <>
      <AppText variant="titleMedium" color={skyColors.text} role="heading">
        {t("sleep.now.wakeTimes")}
      </AppText>
      <Row
        wraps
        gap="sm"
        role="radiogroup"
        aria-label={t("sleep.now.wakeTimes")}
      >
        {CYCLE_COUNTS.map((cycleCount) => {
          const ringAt = bedAt + calculateTimeInBedMs(cycleCount);
          const isAfterWorkAlarm =
            workWake !== undefined && ringAt > workWake.dueAt;
          return (
            <TimeOption
              key={cycleCount}
              time={ringAt}
              caption={
                isAfterWorkAlarm
                  ? t("sleep.now.afterAlarm")
                  : t("sleep.cycles", { count: cycleCount })
              }
              isSelected={ringAt === selectedTime}
              isOnSky
              disabled={isAfterWorkAlarm || ringAt <= now}
              onPress={() => toggleAlarm(ringAt)}
              testID={`wake-time-${cycleCount}`}
            />
          );
        })}
      </Row>
      <AppText variant="bodySmall" color={skyColors.mutedText}>
        {t("sleep.now.addsAlarm")}
      </AppText>
    </>
  );
}
