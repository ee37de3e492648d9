import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../atoms/i18n";
import {
  deviceTimeZoneAtom,
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../atoms/prayer";
import { languageAtom } from "../../atoms/preferences";
import { AppButton } from "../AppButton";
import { Card } from "../Card";
import { ListRow, type ListRowContent } from "../ListRow";
import { Row } from "../Row";
import { spacing } from "../theme/tokens";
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
      <NoticeCard
        icon="mosque"
        category="prayer"
        title={t("prayer.location.missingTitle")}
        description={t("prayer.location.missingMessage")}
        testID="choose-city-notice"
      >
        <AppButton
          variant="text"
          label={t("prayer.location.noThanks")}
          onPress={() =>
            updatePrayerSettings(
              { isEnabled: false },
              t("prayer.off.confirmation"),
            )
          }
          testID="turn-prayer-off"
        />
        <AppButton
          variant="tonal"
          label={t("prayer.location.choose")}
          onPress={onOpenPicker}
          testID="choose-city"
        />
      </NoticeCard>
    );
  }
  if (confirmedTimeZone === null || confirmedTimeZone === deviceTimeZone)
    return null;
  return (
    <NoticeCard
      icon="airplane"
      category="prayer"
      title={t("prayer.location.movedTitle")}
      description={t("prayer.location.movedMessage", {
        city: location.city.name[language],
      })}
      testID="time-zone-notice"
    >
      <AppButton
        variant="text"
        label={t("prayer.location.keep")}
        onPress={() =>
          updatePrayerSettings({ confirmedTimeZone: deviceTimeZone })
        }
        testID="keep-location"
      />
      <AppButton
        variant="tonal"
        label={t("prayer.location.update")}
        onPress={onOpenPicker}
        testID="update-location"
      />
    </NoticeCard>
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
    return (
      <NoticeCard {...content}>
        {announcesFast && (
          <AppButton
            variant="text"
            label={t("prayer.ramadan.notFasting")}
            onPress={openRamadan}
            testID="ramadan-not-fasting"
          />
        )}
        <AppButton
          variant="text"
          label={t("prayer.ramadan.changeDate")}
          onPress={openRamadan}
          testID="ramadan-change-date"
        />
      </NoticeCard>
    );
  }
  return (
    <Card isList>
      <ListRow {...content} onPress={openRamadan} />
    </Card>
  );
}

function NoticeCard({
  children,
  ...content
}: ListRowContent & { children: ReactNode }): ReactNode {
  return (
    <Card isList>
      <ListRow {...content} />
      <Row wraps gap="xs" style={styles.actions}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
