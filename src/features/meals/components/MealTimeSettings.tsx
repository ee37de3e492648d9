import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { mealSettingsAtom } from "../../../atoms/nutrition";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Footnote } from "../../../components/Footnote";
import { ListSection } from "../../../components/ListSection";
import { TimeRow } from "../../../components/pickers/TimeRow";
import { ICON_BY_SLOT } from "../../../components/plan/planItemStyle";
import { MEAL_SETTINGS } from "../../../core/database/repositories/mealSettings";
import { updateSettings } from "../../../core/database/repositories/settingsRepository";
import {
  calculateMealOffset,
  calculateMealTime,
  MAX_MEAL_OFFSET_MIN,
} from "../../../domain/nutrition/mealOffsets";
import { MEAL_SLOTS, type MealSlot } from "../../../models/nutrition";
import type { LocalTime } from "../../../models/time";
import { updateMealSettingsAtom } from "../atoms";

export function MealTimeSettings({
  wakeTime,
}: {
  wakeTime: LocalTime;
}): ReactNode {
  const { t } = useTranslation();

  const { formatDuration, formatTime } = useFormatter();
  const { offsetMinBySlot } = useAtomValue(mealSettingsAtom);
  const updateMealSettings = useSetAtom(updateMealSettingsAtom);
  const writeDatabase = useWriteDatabase();

  const defaultOffsets = MEAL_SETTINGS.defaults.offsetMinBySlot;
  const hasCustomTimes = MEAL_SLOTS.some(
    (slot) => offsetMinBySlot[slot] !== defaultOffsets[slot],
  );

  function findTimeError(time: LocalTime): string | null {
    if (calculateMealOffset(wakeTime, time) !== null) return null;
    return t("meals.settings.timeOutOfRange", {
      start: formatTime(wakeTime),
      end: formatTime(calculateMealTime(wakeTime, MAX_MEAL_OFFSET_MIN)),
    });
  }

  function saveTime(slot: MealSlot, time: LocalTime): void {
    updateMealSettings({
      offsetMinBySlot: {
        ...offsetMinBySlot,
        [slot]: calculateMealOffset(wakeTime, time),
      },
    });
  }

  function resetOffsets(): void {
    writeDatabase(
      (database) =>
        updateSettings(database, MEAL_SETTINGS, {
          offsetMinBySlot: defaultOffsets,
        }),
      {
        message: t("meals.settings.timesReset"),
        undo: (database) =>
          updateSettings(database, MEAL_SETTINGS, { offsetMinBySlot }),
      },
    );
  }

  const resetAction = {
    label: t("meals.settings.resetTimes"),
    onPress: resetOffsets,
    testID: "reset-meal-times",
  };

  return (
    <>
      <ListSection
        title={t("meals.settings.times")}
        action={hasCustomTimes ? resetAction : undefined}
      >
        {MEAL_SLOTS.map((slot) => (
          <TimeRow
            key={slot}
            icon={ICON_BY_SLOT[slot]}
            category="meal"
            title={t(`plan.slots.${slot}`)}
            description={
              offsetMinBySlot[slot] === 0
                ? t("meals.settings.onWaking")
                : t("meals.settings.afterWaking", {
                    duration: formatDuration(offsetMinBySlot[slot]),
                  })
            }
            time={calculateMealTime(wakeTime, offsetMinBySlot[slot])}
            findError={findTimeError}
            onChange={(time) => saveTime(slot, time)}
            testID={`meal-time-${slot}`}
          />
        ))}
      </ListSection>
      <Footnote>
        {t("meals.settings.timesNote", { time: formatTime(wakeTime) })}
      </Footnote>
    </>
  );
}
