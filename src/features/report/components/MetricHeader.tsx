import type { ReactNode } from "react";

import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import type { IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import type { Category } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import type { MetricChange } from "../../../domain/report/buildWeeklyReport";
import { ChangeLabel } from "./ChangeLabel";

export interface MetricHeaderProps {
  icon: IconName;
  category: Category;
  title: string;
  value: number;
  change: MetricChange | null;
  formatValue: (value: number) => string;
  testID: string;
}

export function MetricHeader({
  icon,
  category,
  title,
  value,
  change,
  formatValue,
  testID,
}: MetricHeaderProps): ReactNode {
  const { categories } = useAppTheme();
  const isCompact = useIsCompact();
  const valueText = (
    <AppText variant="headlineSmall" color={categories[category].foreground}>
      {formatValue(value)}
    </AppText>
  );
  return (
    <Row accessible testID={testID}>
      <CategoryIcon icon={icon} category={category} />
      <Fill>
        <AppText variant="titleSmall">{title}</AppText>
        {isCompact && valueText}
        <ChangeLabel change={change} formatValue={formatValue} />
      </Fill>
      {!isCompact && valueText}
    </Row>
  );
}
