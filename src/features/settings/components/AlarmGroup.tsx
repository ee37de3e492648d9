import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { alarmSettingsAtom } from "../../../atoms/alarmSettings";
import { alarmStatusAtom } from "../../../atoms/wake";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";

export function AlarmGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sound, volumePercent, mathLevel } = useAtomValue(alarmSettingsAtom);
  const readiness = useAtomValue(alarmStatusAtom)?.readiness;
  return (
    <ListSection title={t("settings.groups.alarm")}>
      <ListRow
        icon="alarm"
        category="wake"
        title={t("alarm.settings.title")}
        description={t("settings.alarmSummary", {
          sound: t(`alarm.sounds.${sound}.title`),
          volumePercent,
          level: t(`alarm.levels.${mathLevel}`),
        })}
        onPress={() => navigation.navigate("AlarmSettings")}
        testID="settings-alarm"
      />
      <ListRow
        icon="shield-check-outline"
        category="wake"
        title={t("alarm.status.title")}
        description={readiness && t(`alarm.readiness.${readiness}`)}
        onPress={() => navigation.navigate("AlarmCheck")}
        testID="settings-alarm-check"
      />
      <ListRow
        icon="bell-outline"
        category="sleep"
        title={t("settings.reminders.title")}
        description={t("settings.reminders.summary")}
        onPress={() => navigation.navigate("ReminderSettings")}
        testID="settings-reminders"
      />
    </ListSection>
  );
}
