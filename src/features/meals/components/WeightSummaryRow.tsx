import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useTableQuery } from "../../../atoms/database";
import { useFormatter } from "../../../atoms/i18n";
import { mealSettingsAtom } from "../../../atoms/nutrition";
import { ListRow } from "../../../components/ListRow";
import type { Database } from "../../../core/database/Database";
import { findWeight } from "../../../core/database/repositories/weightRepository";
import { isWeighInReminderOn } from "../../../domain/nutrition/weighIn";
import { getWeekday } from "../../../domain/time/localDate";
import { dietAtom } from "../atoms";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

export interface WeightSummary {
  weightKg: number;
  idealWeightKg: number | null;
}

export function WeightSummaryRow({
  weightKg,
  idealWeightKg,
}: WeightSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatter();
  const formatUnit = useUnitFormatter();
  const settings = useAtomValue(mealSettingsAtom);
  const { ageYears } = useAtomValue(dietAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const currentEntry = useTableQuery(
    "weight_entries",
    useCallback(
      (database: Database) => findWeight(database, currentDate),
      [currentDate],
    ),
  );
  const weight = formatUnit(weightKg, "kg");

  function describeNextWeighIn(): string {
    if (!isWeighInReminderOn(settings, ageYears))
      return t("meals.weight.reminderOff");
    return getWeekday(currentDate) === settings.weighInWeekday && !currentEntry
      ? t("meals.weight.dueToday")
      : t("meals.weight.next", {
          weekday: formatWeekday(settings.weighInWeekday),
        });
  }

  return (
    <ListRow
      icon="scale-bathroom"
      category="work"
      title={
        idealWeightKg === null
          ? weight
          : t("meals.weight.withIdeal", {
              weight,
              ideal: formatUnit(idealWeightKg, "kg"),
            })
      }
      description={describeNextWeighIn()}
      onPress={() =>
        navigation.navigate("Tabs", {
          screen: "Meals",
          params: { section: "weight" },
        })
      }
      testID="weight-summary"
    />
  );
}
