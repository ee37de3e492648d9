import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Footnote } from "../../../components/Footnote";
import { ListSection } from "../../../components/ListSection";
import { Screen } from "../../../components/Screen";
import { KindSwitch } from "../components/KindSwitch";
import { PermissionCallout } from "../components/PermissionCallout";
import { PrayerReminders } from "../components/PrayerReminders";
import { WeighInRow } from "../components/WeighInRow";

export function ReminderSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("settings.reminders.title")}
      testID="reminder-settings-screen"
    >
      <PermissionCallout />
      <ListSection title={t("reminders.settings.day")}>
        <KindSwitch kind="meal" icon="silverware-fork-knife" category="meal" />
        <KindSwitch kind="workout" icon="dumbbell" category="gym" />
        <KindSwitch kind="focus" icon="timer-outline" category="work" />
        <KindSwitch kind="windDown" icon="bed-outline" category="sleep" />
        <WeighInRow />
      </ListSection>
      <PrayerReminders />
      <Footnote>{t("reminders.settings.note")}</Footnote>
    </Screen>
  );
}
