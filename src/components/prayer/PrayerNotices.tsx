import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import {
  deviceTimeZoneAtom,
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../atoms/prayer";
import { languageAtom } from "../../atoms/preferences";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { PromptCard } from "../PromptCard";
import { CityPickerSheet } from "./CityPickerSheet";
import { useRamadanSummary } from "./useRamadanSummary";

/** What Today shows about the prayer location and Ramadan. Usually nothing. */
export function PrayerNotices(): ReactNode {
  const { isEnabled } = useAtomValue(prayerSettingsAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isEnabled) return null;
  return (
    <>
      <LocationNotice onOpenPicker={() => setIsPickerOpen(true)} />
      <RamadanNotice />
      {isPickerOpen && (
        <CityPickerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

function LocationNotice({
  onOpenPicker,
}: {
  onOpenPicker: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const { location, confirmedTimeZone } = useAtomValue(prayerSettingsAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);

  if (!location) {
    return (
      <PromptCard
        icon="mosque"
        category="prayer"
        title={t("prayer.location.missingTitle")}
        description={t("prayer.location.missingMessage")}
        secondaryAction={{
          label: t("prayer.location.noThanks"),
          onPress: () =>
            updatePrayerSettings(
              { isEnabled: false },
              t("prayer.off.confirmation"),
            ),
          testID: "turn-prayer-off",
        }}
        action={{
          label: t("prayer.location.choose"),
          onPress: onOpenPicker,
          testID: "choose-city",
        }}
        testID="choose-city-notice"
      />
    );
  }
  if (confirmedTimeZone === null || confirmedTimeZone === deviceTimeZone)
    return null;
  return (
    <PromptCard
      icon="airplane"
      category="prayer"
      title={t("prayer.location.movedTitle")}
      description={t("prayer.location.movedMessage", {
        city: location.city.name[language],
      })}
      secondaryAction={{
        label: t("prayer.location.keep"),
        onPress: () =>
          updatePrayerSettings({ confirmedTimeZone: deviceTimeZone }),
        testID: "keep-location",
      }}
      action={{
        label: t("prayer.location.update"),
        onPress: onOpenPicker,
        testID: "update-location",
      }}
      testID="time-zone-notice"
    />
  );
}

function RamadanNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const summary = useRamadanSummary();
  if (!summary || summary.status.phase === "upcoming") return null;

  const { status, day, title } = summary;
  const announcesFast = status.phase === "eve" && day?.isFasting;
  const openRamadan = (): void => navigation.navigate("Ramadan");
  const content = {
    icon: "moon-waning-crescent",
    category: "wake",
    title,
    description: announcesFast
      ? t("prayer.ramadan.eveMessage", { time: formatTime(day.suhoorAt) })
      : summary.description,
    testID: "ramadan-notice",
  } as const;

  if (announcesFast || status.phase === "eidEve") {
    const notFastingAction = {
      label: t("prayer.ramadan.notFasting"),
      onPress: openRamadan,
      testID: "ramadan-not-fasting",
    };
    return (
      <PromptCard
        {...content}
        secondaryAction={announcesFast ? notFastingAction : undefined}
        action={{
          label: t("prayer.ramadan.changeDate"),
          onPress: openRamadan,
          testID: "ramadan-change-date",
        }}
      />
    );
  }
  return (
    <Card isList>
      <ListRow {...content} onPress={openRamadan} />
    </Card>
  );
}
