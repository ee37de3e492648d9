import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { mealSettingsAtom } from "../../../atoms/nutrition";
import { Card } from "../../../components/Card";
import { ListSection } from "../../../components/ListSection";
import { TimeRow } from "../../../components/pickers/TimeRow";
import { SwitchRow } from "../../../components/SwitchRow";
import { WeekdayToggles } from "../../../components/WeekdayToggles";
import { isWeighInReminderOn } from "../../../domain/nutrition/weighIn";
import type { LocalTime } from "../../../models/time";
import { dietAtom, updateMealSettingsAtom } from "../atoms";

export function WeighInSettings({
  wakeTime,
}: {
  wakeTime: LocalTime;
}): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(mealSettingsAtom);
  const { ageYears } = useAtomValue(dietAtom);
  const updateSettings = useSetAtom(updateMealSettingsAtom);
  const isReminderOn = isWeighInReminderOn(settings, ageYears);
  const { weighInWeekday, weighInTime } = settings;

  return (
    <>
      <ListSection title={t("meals.settings.weighIn")}>
        <SwitchRow
          icon="scale-bathroom"
          category="work"
          title={t("meals.settings.reminder")}
          isOn={isReminderOn}
          onChange={(isWeighInOn) => updateSettings({ isWeighInOn })}
          testID="weigh-in-switch"
        />
      </ListSection>
      {isReminderOn && (
        <>
          <WeekdayToggles
            selectedWeekdays={[weighInWeekday]}
            onToggle={(weekday) => updateSettings({ weighInWeekday: weekday })}
          />
          <Card isList>
            <SwitchRow
              icon="weather-sunset-up"
              category="wake"
              title={t("meals.settings.onWaking")}
              isOn={weighInTime === null}
              onChange={(isOn) =>
                updateSettings({ weighInTime: isOn ? null : wakeTime })
              }
              testID="weigh-in-on-waking"
            />
            {weighInTime !== null && (
              <TimeRow
                icon="clock-outline"
                title={t("meals.settings.reminderTime")}
                time={weighInTime}
                onChange={(time) => updateSettings({ weighInTime: time })}
                testID="weigh-in-time"
              />
            )}
          </Card>
        </>
      )}
    </>
  );
}
