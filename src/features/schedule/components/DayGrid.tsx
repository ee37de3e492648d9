import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Fill } from "../../../components/Row";
import { WEEKDAYS } from "../../../models/time";

interface DayGridProps {
  /** Seven to a row. A null cell stays empty. */
  cells: ReactNode[];
  showsWeekdays: boolean;
}

export function DayGrid({ cells, showsWeekdays }: DayGridProps): ReactNode {
  const { formatShortWeekday } = useFormatter();
  const rowCount = Math.ceil(cells.length / WEEKDAYS.length);
  return (
    <View>
      {showsWeekdays && (
        <View style={styles.row} aria-hidden>
          {WEEKDAYS.map((weekday) => (
            <Fill key={weekday}>
              <AppText
                variant="labelSmall"
                isMuted
                isCentered
                maxFontSizeMultiplier={1.1}
                style={styles.weekday}
              >
                {formatShortWeekday(weekday)}
              </AppText>
            </Fill>
          ))}
        </View>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {WEEKDAYS.map((columnIndex) => (
            <Fill key={columnIndex}>
              {cells[rowIndex * WEEKDAYS.length + columnIndex]}
            </Fill>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  weekday: { paddingVertical: 4 },
});
