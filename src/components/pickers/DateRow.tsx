import { type ReactNode, useState } from "react";

import { useFormatter } from "../../atoms/i18n";
import { toNoonDate } from "../../domain/time/localDate";
import type { DateRange, LocalDate } from "../../models/time";
import { ListRow } from "../ListRow";
import type { Category } from "../theme/tokens";
import { DatePickerSheet } from "./DatePickerSheet";

interface DateRowProps {
  title: string;
  category?: Category;
  date: LocalDate;
  allowedRange: DateRange;
  onChange: (date: LocalDate) => void;
  testID: string;
}

/** A list row that shows a date and opens a picker for it. */
export function DateRow({
  title,
  category,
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
        category={category}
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
