import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { mealSettingsAtom } from "../../../atoms/nutrition";
import { profileAtom } from "../../../atoms/profile";
import { ListRow } from "../../../components/ListRow";
import { isWeighInReminderOn } from "../../../domain/nutrition/weighIn";
import { calculateAge } from "../../../domain/time/localDate";

export function WeighInRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatter();
  const navigation = useNavigation();
  const profile = useAtomValue(profileAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const settings = useAtomValue(mealSettingsAtom);
  if (!profile) return null;

  const weekday = formatWeekday(settings.weighInWeekday);
  const schedule = settings.weighInTime
    ? t("reminders.settings.weighInAt", {
        weekday,
        time: formatTime(settings.weighInTime),
      })
    : t("reminders.settings.weighInOnWaking", { weekday });
  const isOn = isWeighInReminderOn(
    settings,
    calculateAge(profile.birthDate, currentDate),
  );
  return (
    <ListRow
      icon="scale-bathroom"
      category="work"
      title={t("reminders.kinds.weighIn")}
      description={isOn ? schedule : t("common.off")}
      onPress={() =>
        navigation.navigate("MealSettings", { isWeighInOnly: true })
      }
      testID="reminder-weigh-in"
    />
  );
}
