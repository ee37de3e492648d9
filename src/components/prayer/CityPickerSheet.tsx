import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { noticeAtom } from "../../atoms/notice";
import {
  deviceTimeZoneAtom,
  locateUserAtom,
  prayerSettingsAtom,
  saveLocationAtom,
} from "../../atoms/prayer";
import { languageAtom } from "../../atoms/preferences";
import { useServices } from "../../atoms/services";
import type { LocationResult } from "../../core/platform/LocationService";
import { getCityRegion, searchCities } from "../../domain/prayer/citySearch";
import { hasSameUtcOffset } from "../../domain/prayer/timeZones";
import type { City } from "../../models/prayer";
import { AppButton } from "../AppButton";
import { Callout } from "../Callout";
import { EmptyState } from "../EmptyState";
import { RadioRow } from "../RadioRow";
import { SearchField } from "../SearchField";
import { Sheet } from "../Sheet";
import { spacing } from "../theme/tokens";

type LocateStatus = LocationResult["status"] | "idle" | "pending";

/** Keeps the search field in position while the number of results changes. */
const MIN_CONTENT_HEIGHT_RATIO = 0.8;

/** Stores the prayer location, from the phone or the city list. It needs no navigator. */
export function CityPickerSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { clock, system } = useServices();
  const { height } = useWindowDimensions();
  const language = useAtomValue(languageAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const { location } = useAtomValue(prayerSettingsAtom);
  const locateUser = useSetAtom(locateUserAtom);
  const saveLocation = useSetAtom(saveLocationAtom);
  const showNotice = useSetAtom(noticeAtom);
  const [query, setQuery] = useState("");
  const [status, setStatus] = useState<LocateStatus>("idle");
  const cities = useMemo(
    () => searchCities(query, deviceTimeZone),
    [query, deviceTimeZone],
  );
  const selectedKey =
    location && !location.devicePoint && getCityKey(location.city);

  // An effect, so that a late position cannot close a sheet opened afterwards.
  useEffect(() => {
    if (status === "found") onClose();
  }, [status, onClose]);

  async function requestDeviceLocation(): Promise<void> {
    setStatus("pending");
    setStatus(await locateUser());
  }

  function selectCity(city: City): void {
    if (!saveLocation({ city, devicePoint: null })) return;
    const messageKey = hasSameUtcOffset(
      city.timeZone,
      deviceTimeZone,
      clock.getTime(),
    )
      ? "prayer.location.saved"
      : "prayer.otherTimeZone";
    showNotice({ message: t(messageKey, { city: city.name[language] }) });
    onClose();
  }

  return (
    <Sheet
      title={t("prayer.location.choose")}
      onClose={onClose}
      isList
      testID="city-picker"
    >
      <View style={{ minHeight: height * MIN_CONTENT_HEIGHT_RATIO }}>
        <View style={styles.controls}>
          <SearchField
            label={t("prayer.location.search")}
            query={query}
            onChange={setQuery}
            testID="city-search"
          />
          {(query === "" || cities.length === 0) && (
            <AppButton
              variant="tonal"
              icon="crosshairs-gps"
              label={t("prayer.location.useMine")}
              isLoading={status === "pending"}
              onPress={requestDeviceLocation}
              testID="use-my-location"
            />
          )}
          {(status === "denied" ||
            status === "timeout" ||
            status === "unavailable") && (
            <Callout
              severity="warning"
              icon="map-marker-off-outline"
              message={t(`prayer.location.${status}`)}
              action={
                status === "denied"
                  ? {
                      label: t("common.settings"),
                      onPress: () => system.openAppSettings(),
                    }
                  : undefined
              }
              testID="location-failure"
            />
          )}
        </View>
        {cities.map((city) => (
          <RadioRow
            key={getCityKey(city)}
            title={city.name[language]}
            description={getCityRegion(city, language)}
            isSelected={getCityKey(city) === selectedKey}
            onSelect={() => selectCity(city)}
            testID={`city-${getCityKey(city)}`}
          />
        ))}
        {cities.length === 0 && (
          <View>
            <EmptyState
              icon="map-search-outline"
              category="prayer"
              title={t("prayer.location.noMatchTitle")}
              message={t("prayer.location.noMatchMessage")}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}

/** English names are unique within a country. */
function getCityKey({ countryCode, name }: City): string {
  return `${countryCode}-${name.en}`.toLowerCase().replaceAll(" ", "-");
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
