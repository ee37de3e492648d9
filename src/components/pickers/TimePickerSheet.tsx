import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LocalTime } from "../../models/time";
import { AppButton } from "../AppButton";
import { Sheet } from "../Sheet";
import { TimeText } from "../TimeText";
import { TimePicker } from "./TimePicker";

interface TimePickerSheetProps {
  title: string;
  initialTime: LocalTime;
  /** `onClose` follows it. */
  onConfirm: (time: LocalTime) => void;
  onClose: () => void;
  /** Live feedback on the selected time, shown below the picker. */
  renderFeedback?: (time: LocalTime) => ReactNode;
}

export function TimePickerSheet({
  title,
  initialTime,
  onConfirm,
  onClose,
  renderFeedback,
}: TimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);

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
          onPress={confirmTime}
          testID="picker-done"
        />
      }
    >
      <TimeText time={time} variant="displayMedium" isCentered />
      <TimePicker time={time} onChange={setTime} />
      {renderFeedback?.(time)}
    </Sheet>
  );
}
