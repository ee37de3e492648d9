import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { prayerSettingsAtom } from "../../../atoms/prayer";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { PRAYER_NAMES } from "../../../models/prayer";
import { KindSwitch } from "./KindSwitch";

export function PrayerReminders(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled, isAlarmOn, location } = useAtomValue(prayerSettingsAtom);
  if (!isEnabled) return null;

  const summary =
    PRAYER_NAMES.filter((name) => isAlarmOn[name])
      .map((name) => t(`plan.prayers.${name}`))
      .join(t("common.listSeparator")) || t("common.off");
  return (
    <ListSection title={t("reminders.settings.prayer")}>
      <ListRow
        icon="mosque"
        category="prayer"
        title={t("reminders.kinds.prayer")}
        description={location ? summary : t("reminders.settings.noLocation")}
        onPress={() => navigation.navigate("Prayer")}
        testID="reminder-prayer"
      />
      <KindSwitch kind="fasting" icon="moon-waning-crescent" category="wake" />
      <KindSwitch kind="water" icon="water-outline" category="water" />
    </ListSection>
  );
}
