import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowContent } from "./ListRow";
import { useAppTheme } from "./theme/themes";

interface RadioRowProps extends ListRowContent {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  onSelect,
  ...content
}: RadioRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...content}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
    />
  );
}
