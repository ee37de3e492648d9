import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Row";
import { isolateLeftToRight } from "../../../core/i18n/Formatter";
import { calculateWeightChange } from "../../../domain/nutrition/weighIn";
import type { WeightEntry } from "../../../models/nutrition";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
}

export function WeightRow({ entry, previousEntry }: WeightRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatDateWithYear, formatNumber } = useFormatter();
  const formatUnit = useUnitFormatter();
  const currentYear = useAtomValue(currentDateAtom).slice(0, 4);
  const changeKg = previousEntry
    ? calculateWeightChange(previousEntry.weightKg, entry.weightKg)
    : 0;
  const sign = changeKg > 0 ? "+" : "−";

  return (
    <ListRow
      title={formatUnit(entry.weightKg, "kg")}
      description={
        entry.date.startsWith(currentYear)
          ? formatDate(entry.date)
          : formatDateWithYear(entry.date)
      }
      trailing={
        <Row gap="sm">
          {changeKg !== 0 && (
            <AppText isMuted>
              {isolateLeftToRight(sign + formatNumber(Math.abs(changeKg), 1))}
            </AppText>
          )}
          <Icon name="chevron-right" />
        </Row>
      }
      onPress={() => navigation.navigate("WeightEditor", entry)}
      testID={`weight-row-${entry.date}`}
    />
  );
}
