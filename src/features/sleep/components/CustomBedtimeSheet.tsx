import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/FieldError";
import { TimePicker } from "../../../components/pickers/TimePicker";
import { Fill, Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { useSaveBedtime } from "../../../components/sleep/useSaveBedtime";
import { TimeText } from "../../../components/TimeText";
import { saveBedtime } from "../../../core/database/repositories/planRepository";
import { calculateSleepMin } from "../../../domain/sleep/bedtime";
import { findLastOccurrence } from "../../../domain/sleep/sleepLog";
import { toLocalTime } from "../../../domain/time/localTime";
import type { DayPlan } from "../../../models/plan";
import { VerdictTag } from "./VerdictTag";

interface CustomBedtimeSheetProps {
  plan: DayPlan;
  onClose: () => void;
}

export function CustomBedtimeSheet({
  plan,
  onClose,
}: CustomBedtimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const saveCustomBedtime = useSaveBedtime(plan);
  const [time, setTime] = useState(toLocalTime(plan.sleep.bedAt));
  const { wakeAt, earliestBedAt, isChosenByUser } = plan.sleep;
  const bedAt = findLastOccurrence(time, wakeAt);
  const isPossible = bedAt >= earliestBedAt && bedAt < wakeAt;

  function confirmBedtime(): void {
    if (saveCustomBedtime(bedAt)) onClose();
  }

  function resetBedtime(): void {
    if (writeDatabase((database) => saveBedtime(database, plan.date, null)))
      onClose();
  }

  return (
    <Sheet
      title={t("sleep.bedtime.own")}
      onClose={onClose}
      footer={
        <>
          <AppButton
            label={t("sleep.bedtime.use")}
            isLarge
            disabled={!isPossible}
            onPress={confirmBedtime}
            testID="picker-done"
          />
          {isChosenByUser && (
            <AppButton
              label={t("sleep.bedtime.reset")}
              variant="text"
              onPress={resetBedtime}
              testID="reset-bedtime"
            />
          )}
        </>
      }
      testID="custom-bedtime-sheet"
    >
      <TimeText time={time} variant="displayMedium" isCentered />
      <TimePicker time={time} onChange={setTime} />
      {isPossible ? (
        <Row aria-live="polite">
          <Fill>
            <AppText variant="titleSmall">
              {t("sleep.bedtime.duration", {
                duration: formatDuration(calculateSleepMin(bedAt, wakeAt)),
              })}
            </AppText>
          </Fill>
          <VerdictTag bedAt={bedAt} wakeAt={wakeAt} />
        </Row>
      ) : (
        <FieldError
          message={t("sleep.bedtime.impossible", {
            earliestTime: formatTime(earliestBedAt),
            wakeTime: formatTime(wakeAt),
          })}
        />
      )}
    </Sheet>
  );
}
