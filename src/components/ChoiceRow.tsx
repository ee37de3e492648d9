import { type ReactNode, useState } from "react";

import { ChoiceSheet } from "./ChoiceSheet";
import { ListRow, type ListRowContent } from "./ListRow";

interface ChoiceRowProps<Value extends string | number> extends Omit<
  ListRowContent,
  "description"
> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows the selected option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...content
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        {...content}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={content.title}
          options={options.map((option) => ({
            value: option.value,
            title: option.label,
            testID: `${content.testID}-${option.value}`,
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
