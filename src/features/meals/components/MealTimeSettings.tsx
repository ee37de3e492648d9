import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { mealSettingsAtom } from "../../../atoms/nutrition";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ICON_BY_SLOT } from "../../../components/plan/planItemStyle";
import { SectionHeader } from "../../../components/SectionHeader";
import { useAppTheme } from "../../../components/theme/themes";
import { TimeText } from "../../../components/TimeText";
import { MEAL_SETTINGS } from "../../../core/database/repositories/mealSettings";
import { updateSettings } from "../../../core/database/repositories/settingsRepository";
import { calculateMealTime } from "../../../domain/nutrition/mealOffsets";
import { MEAL_SLOTS, type MealSlot } from "../../../models/nutrition";
import type { LocalTime } from "../../../models/time";
import { updateMealSettingsAtom } from "../atoms";
import { MealTimeSheet } from "./MealTimeSheet";

export function MealTimeSettings({
  wakeTime,
}: {
  wakeTime: LocalTime;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration, formatTime } = useFormatter();
  const { offsetMinBySlot } = useAtomValue(mealSettingsAtom);
  const updateMealSettings = useSetAtom(updateMealSettingsAtom);
  const writeDatabase = useWriteDatabase();
  const [editedSlot, setEditedSlot] = useState<MealSlot | null>(null);
  const defaultOffsets = MEAL_SETTINGS.defaults.offsetMinBySlot;
  const hasCustomTimes = MEAL_SLOTS.some(
    (slot) => offsetMinBySlot[slot] !== defaultOffsets[slot],
  );

  function saveOffset(slot: MealSlot, offsetMin: number): void {
    const isSaved = updateMealSettings({
      offsetMinBySlot: { ...offsetMinBySlot, [slot]: offsetMin },
    });
    if (isSaved) setEditedSlot(null);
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

  return (
    <>
      <SectionHeader
        title={t("meals.settings.times")}
        action={
          hasCustomTimes && (
            <AppButton
              label={t("meals.settings.resetTimes")}
              variant="text"
              onPress={resetOffsets}
              testID="reset-meal-times"
            />
          )
        }
      />
      <Card isList>
        {MEAL_SLOTS.map((slot) => (
          <ListRow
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
            trailing={
              <TimeText
                time={calculateMealTime(wakeTime, offsetMinBySlot[slot])}
                variant="titleLarge"
                color={colors.primary}
              />
            }
            onPress={() => setEditedSlot(slot)}
            testID={`meal-time-${slot}`}
          />
        ))}
      </Card>
      <AppText variant="bodySmall" isMuted isCentered>
        {t("meals.settings.timesNote", { time: formatTime(wakeTime) })}
      </AppText>
      {editedSlot && (
        <MealTimeSheet
          title={t(`plan.slots.${editedSlot}`)}
          wakeTime={wakeTime}
          initialOffsetMin={offsetMinBySlot[editedSlot]}
          onConfirm={(offsetMin) => saveOffset(editedSlot, offsetMin)}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </>
  );
}
