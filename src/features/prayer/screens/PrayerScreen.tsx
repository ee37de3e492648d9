import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  deviceTimeZoneAtom,
  nextPrayerAtom,
  prayerSettingsAtom,
} from "../../../atoms/prayer";
import { languageAtom } from "../../../atoms/preferences";
import { profileAtom } from "../../../atoms/profile";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { AdhkarReader } from "../../../components/prayer/AdhkarReader";
import { useRamadanSummary } from "../../../components/prayer/useRamadanSummary";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { formatLocation } from "../../../core/i18n/prayerText";
import { getPrayerMethod } from "../../../domain/prayer/countryDefaults";
import { hasSameUtcOffset } from "../../../domain/prayer/timeZones";
import { ADHKAR_OCCASIONS, type AdhkarOccasion } from "../../../models/prayer";
import type { RouteProps } from "../../../models/routes";
import { NextPrayerCard } from "../components/NextPrayerCard";
import { PrayerSetupPrompt } from "../components/PrayerSetupPrompt";
import { PrayerTimetable } from "../components/PrayerTimetable";

export function PrayerScreen({ navigation }: RouteProps<"Prayer">): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const nextPrayer = useAtomValue(nextPrayerAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const hasProfile = useAtomValue(profileAtom) !== null;
  const ramadan = useRamadanSummary();
  const [occasion, setOccasion] = useState<AdhkarOccasion>(
    nextPrayer?.name === "isha" || nextPrayer?.name === "fajr"
      ? "beforeSleep"
      : "waking",
  );
  const location = settings.isEnabled ? settings.location : null;

  return (
    <Screen
      title={t("prayer.title")}
      subtitle={
        location
          ? `${formatLocation(location, t, language)} · ${t(`prayer.methods.${getPrayerMethod(settings)}`)}`
          : undefined
      }
      actions={
        <IconAction
          icon="tune-variant"
          label={t("prayer.settings.title")}
          onPress={() => navigation.navigate("PrayerSettings")}
          testID="prayer-settings-button"
        />
      }
      testID="prayer-screen"
    >
      {location && nextPrayer ? (
        <>
          {!location.devicePoint &&
            !hasSameUtcOffset(
              location.city.timeZone,
              deviceTimeZone,
              nextPrayer.time,
            ) && (
              <Callout
                severity="warning"
                icon="map-clock-outline"
                message={t("prayer.otherTimeZone", {
                  city: location.city.name[language],
                })}
                testID="other-time-zone"
              />
            )}
          <NextPrayerCard nextPrayer={nextPrayer} />
          <PrayerTimetable nextPrayer={nextPrayer} />
          {!hasProfile && (
            <Callout
              severity="info"
              icon="bell-off-outline"
              message={t("prayer.noProfile")}
            />
          )}
        </>
      ) : (
        <PrayerSetupPrompt />
      )}
      {ramadan && (
        <Card isList>
          <ListRow
            icon="moon-waning-crescent"
            category="wake"
            title={ramadan.title}
            description={ramadan.description}
            onPress={() => navigation.navigate("Ramadan")}
            testID="ramadan-status"
          />
        </Card>
      )}
      <AdhkarReader
        occasion={occasion}
        header={
          <SegmentedControl
            label={t("prayer.adhkar.title")}
            options={ADHKAR_OCCASIONS.map((value) => ({
              value,
              label: t(`prayer.adhkar.occasions.${value}`),
            }))}
            value={occasion}
            onChange={setOccasion}
            testID="adhkar-occasion"
          />
        }
      />
    </Screen>
  );
}
