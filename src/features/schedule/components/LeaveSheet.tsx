import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { AppButton } from "../../../components/AppButton";
import { DateRow } from "../../../components/pickers/DateRow";
import { Sheet } from "../../../components/Sheet";
import { PLANNING_MONTH_COUNT } from "../../../domain/schedule/defaults";
import { mergeLeave } from "../../../domain/schedule/scheduleEdits";
import { addDaysToDate } from "../../../domain/time/localDate";
import { getMonthRange } from "../../../domain/time/month";
import type { DateRange, LocalDate } from "../../../models/time";
import { editScheduleAtom, rosterAtom } from "../atoms";

interface LeaveSheetProps {
  /** Null adds a leave. */
  leave: DateRange | null;
  onClose: () => void;
}

export function LeaveSheet({ leave, onClose }: LeaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentDate = useAtomValue(currentDateAtom);
  const { leaves } = useAtomValue(rosterAtom).inputs;
  const editSchedule = useSetAtom(editScheduleAtom);
  const [startDate, setStartDate] = useState(
    leave?.startDate ?? addDaysToDate(currentDate, 1),
  );
  const [endDate, setEndDate] = useState(leave?.endDate ?? startDate);
  const earliestDate =
    leave && leave.startDate < currentDate ? leave.startDate : currentDate;
  const latestDate = getMonthRange(currentDate, PLANNING_MONTH_COUNT).endDate;
  const otherLeaves = leaves.filter(
    (other) => other.startDate !== leave?.startDate,
  );

  function changeStartDate(date: LocalDate): void {
    setStartDate(date);
    if (date > endDate) setEndDate(date);
  }

  function saveLeaves(nextLeaves: DateRange[]): void {
    if (editSchedule({ leaves: nextLeaves })) onClose();
  }

  return (
    <Sheet
      title={t(leave ? "schedule.leave.edit" : "schedule.leave.add")}
      isList
      onClose={onClose}
      footer={
        <>
          <AppButton
            label={t("common.save")}
            isLarge
            onPress={() =>
              saveLeaves(mergeLeave(otherLeaves, { startDate, endDate }))
            }
            testID="save-leave"
          />
          {leave && (
            <AppButton
              label={t("common.delete")}
              icon="trash-can-outline"
              variant="dangerText"
              onPress={() => saveLeaves(otherLeaves)}
              testID="delete-leave"
            />
          )}
        </>
      }
    >
      <DateRow
        title={t("schedule.leave.firstDay")}
        date={startDate}
        allowedRange={{ startDate: earliestDate, endDate: latestDate }}
        onChange={changeStartDate}
        testID="leave-start"
      />
      <DateRow
        title={t("schedule.leave.lastDay")}
        date={endDate}
        allowedRange={{ startDate, endDate: latestDate }}
        onChange={setEndDate}
        testID="leave-end"
      />
    </Sheet>
  );
}
