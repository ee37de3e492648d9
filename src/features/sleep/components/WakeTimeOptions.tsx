import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { alarmStatusAtom } from "../../../atoms/wake";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Row } from "../../../components/Row";
import { SkyText } from "../../../components/SkyText";
import { TimeOption } from "../../../components/sleep/TimeOption";
import {
  addExtraAlarm,
  removeExtraAlarm,
} from "../../../core/database/repositories/wakeRepository";
import {
  suggestWakeTimes,
  type WakeTimeSuggestion,
} from "../../../domain/sleep/wakeTimes";
import { RULES_BY_KIND } from "../../../domain/wake/wakeRules";
import type { Timestamp } from "../../../models/time";
import { sleepNowAlarmAtom } from "../atoms";

export function WakeTimeOptions({ bedAt }: { bedAt: Timestamp }): ReactNode {
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const now = useAtomValue(currentMinuteAtom);
  const plannedAlarmAt = useAtomValue(alarmStatusAtom)?.registeredWakes.find(
    ({ kind }) => RULES_BY_KIND[kind].startsPlan,
  )?.dueAt;
  const addedAlarm = useAtomValue(sleepNowAlarmAtom);
  const selectedTime =
    addedAlarm && addedAlarm.ringAt > bedAt
      ? addedAlarm.ringAt
      : plannedAlarmAt;

  function toggleAlarm({ ringAt, position }: WakeTimeSuggestion): void {
    writeDatabase((database) =>
      position === "before" && ringAt !== selectedTime
        ? addExtraAlarm(database, { kind: "sleepNow", ringAt })
        : removeExtraAlarm(database, "sleepNow"),
    );
  }

  return (
    <>
      <SkyText variant="titleMedium" role="heading">
        {t("sleep.now.wakeTimes")}
      </SkyText>
      <Row
        wraps
        gap="sm"
        role="radiogroup"
        aria-label={t("sleep.now.wakeTimes")}
      >
        {suggestWakeTimes(bedAt, plannedAlarmAt).map((suggestion) => {
          const { cycleCount, ringAt, position } = suggestion;
          return (
            <TimeOption
              key={cycleCount}
              time={ringAt}
              caption={
                position === "after"
                  ? t("sleep.now.afterAlarm")
                  : t("sleep.cycles", { count: cycleCount })
              }
              isSelected={ringAt === selectedTime}
              isOnSky
              disabled={position === "after" || ringAt <= now}
              onPress={() => toggleAlarm(suggestion)}
              testID={`wake-time-${cycleCount}`}
            />
          );
        })}
      </Row>
      <SkyText variant="bodySmall" isMuted>
        {t("sleep.now.addsAlarm")}
      </SkyText>
    </>
  );
}
