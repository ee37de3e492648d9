import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { fromMinuteOfDay } from "../../domain/time/localTime";
import type { LocalTime } from "../../models/time";
import { LeftToRight } from "../LeftToRight";
import { Row } from "../Row";
import { PickerColumn } from "./PickerColumn";

interface TimePickerProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatter();
  const [hour, minute] = time.split(":").map(Number);
  const hoursPerPeriod = uses24HourClock ? 24 : 12;
  const hourInPeriod = hour % hoursPerPeriod;
  const changeHour = (newHour: number): void =>
    onChange(fromMinuteOfDay(newHour * 60 + minute));

  return (
    <LeftToRight>
      <Row gap="sm">
        <PickerColumn
          label={t("common.time.hour")}
          min={0}
          max={hoursPerPeriod - 1}
          value={hourInPeriod}
          formatValue={
            uses24HourClock ? formatTwoDigits : (value) => String(value || 12)
          }
          onChange={(value) => changeHour(hour - hourInPeriod + value)}
          testID="hour-picker"
        />
        <PickerColumn
          label={t("common.time.minute")}
          min={0}
          max={59}
          value={minute}
          formatValue={formatTwoDigits}
          onChange={(value) => onChange(fromMinuteOfDay(hour * 60 + value))}
          testID="minute-picker"
        />
        {!uses24HourClock && (
          <PickerColumn
            label={t("common.time.period")}
            min={0}
            max={1}
            value={Math.floor(hour / 12)}
            formatValue={(value) =>
              t(value === 0 ? "common.time.am" : "common.time.pm")
            }
            onChange={(value) => changeHour(value * 12 + hourInPeriod)}
            testID="period-picker"
          />
        )}
      </Row>
    </LeftToRight>
  );
}
