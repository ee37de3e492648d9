import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { mealSettingsAtom } from "../../../atoms/nutrition";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { TimePickerSheet } from "../../../components/pickers/TimePickerSheet";
import { SectionHeader } from "../../../components/SectionHeader";
import { SwitchRow } from "../../../components/SwitchRow";
import { WeekdayToggles } from "../../../components/WeekdayToggles";
import { useAtomValue, useSetAtom } from "jotai";
import { isWeighInReminderOn } from "../../../domain/nutrition/weighIn";
import type { LocalTime } from "../../../models/time";
import { dietAtom, updateMealSettingsAtom } from "../atoms";

export function WeighInSettings({ wakeTime }: { wakeTime: LocalTime }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const settings = useAtomValue(mealSettingsAtom);
  const { ageYears } = useAtomValue(dietAtom);
  const updateSettings = useSetAtom(updateMealSettingsAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isReminderOn = isWeighInReminderOn(settings, ageYears);
  const { weighInWeekday, weighInTime } = settings;

  return (
    <>
      <SectionHeader title={t("meals.settings.weighIn")} />
      <Card isList>
        <SwitchRow icon="scale-bathroom" category="work" title={t("meals.settings.reminder")} isOn={isReminderOn} onChange={(isWeighInOn) => updateSettings({ isWeighInOn })} testID="weigh-in-switch" />
      </Card>
      {isReminderOn && (
        <>
          <WeekdayToggles selectedWeekdays={[weighInWeekday]} onToggle={(weekday) => updateSettings({ weighInWeekday: weekday })} />
          <Card isList>
            <SwitchRow icon="weather-sunset-up" category="wake" title={t("meals.settings.onWaking")} isOn={weighInTime === null} onChange={(isOn) => updateSettings({ weighInTime: isOn ? null : wakeTime })} testID="weigh-in-on-waking" />
            {weighInTime !== null && (
              <ListRow icon="clock-outline" title={t("meals.settings.reminderTime")} trailing={<AppText variant="titleMedium">{formatTime(weighInTime)}</AppText>} onPress={() => setIsPickerOpen(true)} testID="weigh-in-time" />
            )}
          </Card>
        </>
      )}
      {isPickerOpen && weighInTime !== null && (
        <TimePickerSheet title={t("meals.settings.reminder")} initialTime={weighInTime} onConfirm={(time) => updateSettings({ weighInTime: time })} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
