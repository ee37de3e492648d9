import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FieldError } from "../../../components/FieldError";
import { TimePickerSheet } from "../../../components/pickers/TimePickerSheet";
import { toLocalTime } from "../../../domain/time/localTime";
import type { LocalDate } from "../../../models/time";
import { rosterAtom } from "../atoms";
import { useDateEdits } from "../hooks/useDateEdits";

interface WakeTimeSheetProps {
  date: LocalDate;
  onClose: () => void;
}

export function WakeTimeSheet({
  date,
  onClose,
}: WakeTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { alarmAt } = useAtomValue(rosterAtom).getWakingPeriod(date);
  const { setWakeTime, findWakeTimeError } = useDateEdits(date);
  return (
    <TimePickerSheet
      title={t("schedule.date.wakeTimeOnce")}
      initialTime={toLocalTime(alarmAt)}
      onConfirm={setWakeTime}
      onClose={onClose}
      renderFeedback={(time) => (
        <FieldError message={findWakeTimeError(time)} />
      )}
    />
  );
}
