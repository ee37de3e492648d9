import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowContent } from "./ListRow";
import { useAppTheme } from "./theme/themes";

interface CheckboxRowProps extends ListRowContent {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({
  isChecked,
  onToggle,
  ...content
}: CheckboxRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...content}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      trailing={
        <Icon
          name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isChecked ? colors.primary : colors.outline}
        />
      }
    />
  );
}
