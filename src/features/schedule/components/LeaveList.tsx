import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { countDaysBetween } from "../../../domain/time/localDate";
import type { DateRange } from "../../../models/time";
import { rosterAtom } from "../atoms";
import { LEAVE_ICON } from "../shiftStyle";
import { LeaveSheet } from "./LeaveSheet";

export function LeaveList(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDateWithYear } = useFormatter();
  const { leaves } = useAtomValue(rosterAtom).inputs;
  const currentDate = useAtomValue(currentDateAtom);
  const [sheet, setSheet] = useState<{ leave: DateRange | null } | null>(null);

  function formatRange({ startDate, endDate }: DateRange): string {
    const lastDay = formatDateWithYear(endDate);
    return startDate === endDate
      ? lastDay
      : `${formatDayAndMonth(startDate)} – ${lastDay}`;
  }

  return (
    <>
      <ListSection title={t("schedule.leave.title")}>
        {leaves
          .filter((leave) => leave.endDate >= currentDate)
          .map((leave) => (
            <ListRow
              key={leave.startDate}
              icon={LEAVE_ICON}
              category="water"
              title={formatRange(leave)}
              description={t("schedule.dayCount", {
                count: countDaysBetween(leave.startDate, leave.endDate) + 1,
              })}
              onPress={() => setSheet({ leave })}
              testID={`leave-${leave.startDate}`}
            />
          ))}
        <ListRow
          icon="plus"
          title={t("schedule.leave.add")}
          description={t("schedule.leave.hint")}
          onPress={() => setSheet({ leave: null })}
          testID="add-leave"
        />
      </ListSection>
      {sheet && (
        <LeaveSheet leave={sheet.leave} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
