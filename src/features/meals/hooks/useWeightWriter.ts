import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { currentPlanAtom } from "../../../atoms/plan";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { setItemDone } from "../../../core/database/repositories/planRepository";
import {
  deleteWeight,
  recordWeight,
} from "../../../core/database/repositories/weightRepository";
import type { WeightEntry } from "../../../models/nutrition";

/** Each function returns false if the write failed. */
interface WeightWriter {
  saveEntry: (entry: WeightEntry, editedEntry?: WeightEntry) => boolean;
  deleteEntry: (entry: WeightEntry) => boolean;
}

export function useWeightWriter(): WeightWriter {
  const { t } = useTranslation();
  const currentDate = useAtomValue(currentDateAtom);
  const plan = useAtomValue(currentPlanAtom);
  const writeDatabase = useWriteDatabase();
  const weighInItem = plan?.items.find((item) => item.type === "weighIn");

  return {
    saveEntry: ({ date, weightKg }, editedEntry) =>
      writeDatabase(
        (database) => {
          if (editedEntry) deleteWeight(database, editedEntry.date);
          recordWeight(database, date, weightKg);
          if (plan && weighInItem && date === currentDate) {
            setItemDone(database, plan.date, weighInItem, true);
          }
        },
        { message: t("meals.weight.saved") },
      ),
    deleteEntry: ({ date, weightKg }) =>
      writeDatabase((database) => deleteWeight(database, date), {
        message: t("meals.weight.deleted"),
        undo: (database) => recordWeight(database, date, weightKg),
      }),
  };
}
