import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import type { MetricChange } from "../../../domain/report/buildWeeklyReport";

const ICON_BY_DIRECTION = {
  up: "arrow-up",
  down: "arrow-down",
  same: "equal",
} as const;

interface ChangeLabelProps {
  change: MetricChange | null;
  formatValue: (value: number) => string;
  color?: string;
}

/** Highlights an improvement. A decline stays neutral and is never red. */
export function ChangeLabel({
  change,
  formatValue,
  color,
}: ChangeLabelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!change) return null;
  const textColor =
    color ?? (change.isImprovement ? colors.primary : colors.onSurfaceVariant);
  return (
    <Row gap="xs">
      <Icon
        name={ICON_BY_DIRECTION[change.direction]}
        size={16}
        color={textColor}
      />
      <Fill>
        <AppText variant="labelMedium" color={textColor}>
          {t(`report.change.${change.direction}`, {
            value: formatValue(change.previousValue),
          })}
        </AppText>
      </Fill>
    </Row>
  );
}
