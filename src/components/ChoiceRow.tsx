import { type ReactNode, useState } from "react";

import { ListRow, type ListRowContent } from "./ListRow";
import { RadioRow } from "./RadioRow";
import { Sheet } from "./Sheet";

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

  function selectValue(selected: Value): void {
    setIsSheetOpen(false);
    onChange(selected);
  }

  return (
    <>
      <ListRow
        {...content}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={content.title}
          isList
          onClose={() => setIsSheetOpen(false)}
        >
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
              testID={`${content.testID}-${option.value}`}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
