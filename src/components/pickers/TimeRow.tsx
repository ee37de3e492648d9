import { type ComponentProps, type ReactNode, useState } from "react";

import type { LocalTime } from "../../models/time";
import { ListRow, type ListRowContent } from "../ListRow";
import { useAppTheme } from "../theme/themes";
import { TimeText } from "../TimeText";
import { TimePickerSheet } from "./TimePickerSheet";

interface TimeRowProps extends ListRowContent {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
  findError?: ComponentProps<typeof TimePickerSheet>["findError"];
}

/** A list row that shows a time and opens a picker for it. */
export function TimeRow({
  time,
  onChange,
  findError,
  ...content
}: TimeRowProps): ReactNode {
  const { colors } = useAppTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        {...content}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          <TimeText
            time={time}
            variant="titleLarge"
            color={colors.primary}
            maxFontSizeMultiplier={1.4}
          />
        }
      />
      {isPickerOpen && (
        <TimePickerSheet
          title={content.title}
          initialTime={time}
          onConfirm={onChange}
          findError={findError}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
