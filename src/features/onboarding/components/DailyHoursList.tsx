import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { WorkHoursFields } from "../../../components/schedule/WorkHoursFields";
import { Sheet } from "../../../components/Sheet";
import { calculateWakeTime } from "../../../domain/schedule/workHours";
import type { WorkHours } from "../../../models/schedule";
import type { Weekday } from "../../../models/time";
import { getWorkHours, type WorkWeek } from "../workWeek";

interface DailyHoursListProps {
  workWeek: WorkWeek;
  preparationMin: number;
  onChange: (changes: Partial<WorkWeek>) => void;
}

export function DailyHoursList({
  workWeek,
  preparationMin,
  onChange,
}: DailyHoursListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, formatWeekday } = useFormatter();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  const closeSheet = (): void => setEditedWeekday(null);

  function describeHours(hours: WorkHours): string {
    if (hours.startTime === hours.endTime)
      return t("onboarding.hours.equalTimes");
    return t("onboarding.work.daySummary", {
      hours: formatTimeRange(hours.startTime, hours.endTime),
      wakeTime: formatTime(calculateWakeTime(hours, preparationMin)),
    });
  }

  return (
    <Card isList>
      {workWeek.weekdays.map((weekday) => (
        <ListRow
          key={weekday}
          title={formatWeekday(weekday)}
          description={describeHours(getWorkHours(workWeek, weekday))}
          onPress={() => setEditedWeekday(weekday)}
          testID={`daily-hours-${weekday}`}
        />
      ))}
      {editedWeekday !== null && (
        <Sheet
          title={formatWeekday(editedWeekday)}
          onClose={closeSheet}
          footer={
            <AppButton
              label={t("common.done")}
              isLarge
              onPress={closeSheet}
              testID="daily-hours-done"
            />
          }
        >
          <WorkHoursFields
            hours={getWorkHours(workWeek, editedWeekday)}
            preparationMin={preparationMin}
            onChange={(hours) =>
              onChange({
                hoursByWeekday: {
                  ...workWeek.hoursByWeekday,
                  [editedWeekday]: hours,
                },
              })
            }
            isOnSurface
          />
        </Sheet>
      )}
    </Card>
  );
}
