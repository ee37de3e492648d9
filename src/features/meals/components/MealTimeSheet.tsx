import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { FieldError } from "../../../components/FieldError";
import { TimePicker } from "../../../components/pickers/TimePicker";
import { Sheet } from "../../../components/Sheet";
import { TimeText } from "../../../components/TimeText";
import {
  calculateMealOffset,
  calculateMealTime,
  MAX_MEAL_OFFSET_MIN,
} from "../../../domain/nutrition/mealOffsets";
import type { LocalTime } from "../../../models/time";

interface MealTimeSheetProps {
  title: string;
  wakeTime: LocalTime;
  initialOffsetMin: number;
  onConfirm: (offsetMin: number) => void;
  onClose: () => void;
}

/** Unlike `TimePickerSheet`, it refuses a time outside the waking hours. */
export function MealTimeSheet({
  title,
  wakeTime,
  initialOffsetMin,
  onConfirm,
  onClose,
}: MealTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [time, setTime] = useState(
    calculateMealTime(wakeTime, initialOffsetMin),
  );
  const offsetMin = calculateMealOffset(wakeTime, time);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <AppButton
          label={t("common.done")}
          isLarge
          disabled={offsetMin === null}
          onPress={() => offsetMin !== null && onConfirm(offsetMin)}
          testID="picker-done"
        />
      }
    >
      <TimeText time={time} variant="displayMedium" isCentered />
      <TimePicker time={time} onChange={setTime} />
      {offsetMin === null && (
        <FieldError
          message={t("meals.settings.timeOutOfRange", {
            start: formatTime(wakeTime),
            end: formatTime(calculateMealTime(wakeTime, MAX_MEAL_OFFSET_MIN)),
          })}
        />
      )}
    </Sheet>
  );
}
