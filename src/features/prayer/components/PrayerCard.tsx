import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { nextPrayerAtom, prayerSettingsAtom } from "../../../atoms/prayer";
import { FeatureCard } from "../../../components/FeatureCard";
import { getPrayerTitle } from "../../../core/i18n/planItemText";

export function PrayerCard(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const { isEnabled } = useAtomValue(prayerSettingsAtom);
  const nextPrayer = useAtomValue(nextPrayerAtom);
  const summary = nextPrayer
    ? t("prayer.prayerAt", {
        prayer: getPrayerTitle(nextPrayer.name, nextPrayer.time, t),
        time: formatTime(nextPrayer.time),
      })
    : t(isEnabled ? "prayer.location.choose" : "common.off");
  return (
    <FeatureCard
      icon="mosque"
      category="prayer"
      title={t("prayer.title")}
      summary={summary}
      onPress={() => navigation.navigate("Prayer")}
      testID="prayer-card"
    />
  );
}
