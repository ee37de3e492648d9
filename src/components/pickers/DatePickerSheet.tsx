import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { set as setDateFields } from "date-fns/set";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import {
  containsDate,
  toLocalDate,
  toNoonDate,
} from "../../domain/time/localDate";
import type { DateRange, LocalDate } from "../../models/time";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { FieldError } from "../FieldError";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { PickerColumn } from "./PickerColumn";

interface DatePickerSheetProps {
  title: string;
  initialDate: LocalDate;
  allowedRange: DateRange;
  /** `onClose` follows it. */
  onConfirm: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  initialDate,
  allowedRange: { startDate, endDate },
  onConfirm,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateWithYear, formatMonth } = useFormatter();
  const [date, setDate] = useState(initialDate);
  const noon = toNoonDate(date);
  const isAllowed = containsDate({ startDate, endDate }, date);

  function changeField(field: "date" | "month" | "year", value: number): void {
    setDate(toLocalDate(setDateFields(noon, { [field]: value })));
  }

  function confirmDate(): void {
    onConfirm(date);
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
          disabled={!isAllowed}
          onPress={confirmDate}
          testID="picker-done"
        />
      }
    >
      <AppText variant="headlineMedium" isCentered>
        {formatDate(date)}
      </AppText>
      <Row gap="sm">
        <PickerColumn
          label={t("common.date.day")}
          min={1}
          max={getDaysInMonth(noon)}
          value={noon.getDate()}
          onChange={(value) => changeField("date", value)}
          flex={3}
          testID="day-picker"
        />
        <PickerColumn
          label={t("common.date.month")}
          min={0}
          max={11}
          value={noon.getMonth()}
          formatValue={formatMonth}
          onChange={(value) => changeField("month", value)}
          flex={5}
          testID="month-picker"
        />
        <PickerColumn
          label={t("common.date.year")}
          min={toNoonDate(startDate).getFullYear()}
          max={toNoonDate(endDate).getFullYear()}
          value={noon.getFullYear()}
          onChange={(value) => changeField("year", value)}
          flex={4}
          testID="year-picker"
        />
      </Row>
      {!isAllowed && (
        <FieldError
          message={t("common.date.outOfRange", {
            startDate: formatDateWithYear(startDate),
            endDate: formatDateWithYear(endDate),
          })}
        />
      )}
    </Sheet>
  );
}
