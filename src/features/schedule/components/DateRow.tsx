import { type ReactNode, useState } from "react";

import { useFormatter } from "../../../atoms/i18n";
import { ListRow } from "../../../components/ListRow";
import { DatePickerSheet } from "../../../components/pickers/DatePickerSheet";
import { toNoonDate } from "../../../domain/time/localDate";
import type { DateRange, LocalDate } from "../../../models/time";

interface DateRowProps {
  title: string;
  date: LocalDate;
  allowedRange: DateRange;
  onChange: (date: LocalDate) => void;
  testID: string;
}

/** A list row that shows a date and opens a picker for it. */
export function DateRow({
  title,
  date,
  allowedRange,
  onChange,
  testID,
}: DateRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        description={`${formatDate(date)} ${toNoonDate(date).getFullYear()}`}
        onPress={() => setIsPickerOpen(true)}
        testID={testID}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={title}
          initialDate={date}
          allowedRange={allowedRange}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
