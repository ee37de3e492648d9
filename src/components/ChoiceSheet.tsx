import type { ReactNode } from "react";
import { View } from "react-native";

import type { ListRowContent } from "./ListRow";
import { RadioRow } from "./RadioRow";
import { Sheet } from "./Sheet";

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly (ListRowContent & { value: Value })[];
  value: Value;
  /** `onClose` precedes it. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio rows that closes once one is selected. */
export function ChoiceSheet<Value>({
  title,
  options,
  value: selectedValue,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={title} isList onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...content }, index) => (
          <RadioRow
            key={index}
            {...content}
            isSelected={value === selectedValue}
            onSelect={() => selectValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
