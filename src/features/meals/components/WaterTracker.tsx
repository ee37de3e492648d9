import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTableQuery } from "../../../atoms/database";
import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useAppTheme } from "../../../components/theme/themes";
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import type { Database } from "../../../core/database/Database";
import {
  addWater,
  getWaterMl,
  MAX_DAILY_WATER_ML,
} from "../../../core/database/repositories/waterRepository";
import type { LocalDate } from "../../../models/time";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { TargetBar } from "./TargetBar";

const GLASS_ML = 250;

interface WaterTrackerProps {
  date: LocalDate;
  targetMl: number;
}

export function WaterTracker({ date, targetMl }: WaterTrackerProps): ReactNode {
  const { t } = useTranslation();
  const { foreground, container } = useAppTheme().categories.water;
  const { formatNumber } = useFormatter();
  const formatUnit = useUnitFormatter();
  const writeDatabase = useWriteDatabase();
  const waterMl = useTableQuery(
    "water_totals",
    useCallback((database: Database) => getWaterMl(database, date), [date]),
  );
  const volume = formatUnit(GLASS_ML, "ml");

  function addGlass(): void {
    writeDatabase((database) => addWater(database, date, GLASS_ML), {
      message: t("meals.water.added", { volume }),
      undo: (database) => addWater(database, date, -GLASS_ML),
    });
  }

  return (
    <>
      <TargetBar
        label={t("meals.nutrients.water")}
        value={formatNumber(waterMl / 1000, waterMl % 100 === 0 ? 1 : 2)}
        target={formatUnit(targetMl / 1000, "litres")}
        progress={waterMl / targetMl}
        color={foreground}
      />
      <Touchable
        aria-label={t("meals.water.add", { volume })}
        disabled={waterMl + GLASS_ML > MAX_DAILY_WATER_ML}
        onPress={addGlass}
        style={[styles.button, { backgroundColor: container }]}
        testID="add-water"
      >
        <Icon name="water-plus-outline" size={20} color={foreground} />
        <AppText variant="labelLarge" color={foreground}>
          {volume}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radius.pill,
  },
});
