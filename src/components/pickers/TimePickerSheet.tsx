import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LocalTime } from "../../models/time";
import { AppButton } from "../AppButton";
import { FieldError } from "../FieldError";
import { Sheet } from "../Sheet";
import { TimeText } from "../TimeText";
import { TimePicker } from "./TimePicker";

interface TimePickerSheetProps {
  title: string;
  initialTime: LocalTime;
  /** `onClose` follows it. */
  onConfirm: (time: LocalTime) => void;
  onClose: () => void;
  /** Returns why `time` cannot be confirmed, or null when it can. */
  findError?: (time: LocalTime) => string | null;
}

export function TimePickerSheet({
  title,
  initialTime,
  onConfirm,
  onClose,
  findError,
}: TimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);
  const errorMessage = findError?.(time);

  function confirmTime(): void {
    onConfirm(time);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <AppButton
          label={t("common.done")}
          isLarge
          disabled={Boolean(errorMessage)}
          onPress={confirmTime}
          testID="picker-done"
        />
      }
    >
      <TimeText time={time} variant="displayMedium" isCentered />
      <TimePicker time={time} onChange={setTime} />
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
