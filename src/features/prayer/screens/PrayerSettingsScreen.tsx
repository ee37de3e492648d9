import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { languageAtom } from "../../../atoms/preferences";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { CityPickerSheet } from "../../../components/prayer/CityPickerSheet";
import { PrayerCredits } from "../../../components/prayer/PrayerCredits";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SwitchRow } from "../../../components/SwitchRow";
import { spacing } from "../../../components/theme/tokens";
import { formatLocation } from "../../../core/i18n/prayerText";
import {
  getAsrSchool,
  getPrayerMethod,
} from "../../../domain/prayer/countryDefaults";
import { ASR_SCHOOLS } from "../../../models/prayer";
import { HijriOffsetCard } from "../components/HijriOffsetCard";
import { MethodSheet } from "../components/MethodSheet";
import { PrayerOffsetsCard } from "../components/PrayerOffsetsCard";

export function PrayerSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const [openSheet, setOpenSheet] = useState<"city" | "method" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const methodName = t(`prayer.methods.${getPrayerMethod(settings)}`);

  return (
    <Screen title={t("prayer.settings.title")} testID="prayer-settings-screen">
      <Card isList>
        <SwitchRow
          icon="mosque"
          category="prayer"
          title={t("prayer.settings.enabled")}
          description={t("prayer.settings.enabledHint")}
          isOn={settings.isEnabled}
          onChange={(isEnabled) => updatePrayerSettings({ isEnabled })}
          testID="prayer-enabled"
        />
        {settings.isEnabled && (
          <SwitchRow
            icon="alarm"
            category="wake"
            title={t("prayer.settings.fajrWake")}
            description={t("prayer.settings.fajrWakeHint")}
            isOn={settings.isFajrWakeOn}
            onChange={(isFajrWakeOn) =>
              updatePrayerSettings({
                isFajrWakeOn,
                isAlarmOn: { ...settings.isAlarmOn, fajr: true },
              })
            }
            testID="fajr-wake"
          />
        )}
      </Card>
      {settings.isEnabled && (
        <>
          <ListSection title={t("prayer.settings.times")}>
            <ListRow
              icon="map-marker-outline"
              title={t("prayer.location.title")}
              description={
                settings.location
                  ? formatLocation(settings.location, t, language)
                  : t("prayer.location.choose")
              }
              onPress={() => setOpenSheet("city")}
              testID="prayer-location"
            />
            <ListRow
              icon="sun-angle-outline"
              title={t("prayer.settings.method")}
              description={
                settings.method
                  ? methodName
                  : t("prayer.settings.automaticMethod", { method: methodName })
              }
              onPress={() => setOpenSheet("method")}
              testID="prayer-method"
            />
            <ListRow
              icon="weather-partly-cloudy"
              title={t("prayer.settings.asr")}
              description={t("prayer.settings.asrHint")}
            />
            <View style={styles.asrSchools}>
              <SegmentedControl
                label={t("prayer.settings.asr")}
                options={ASR_SCHOOLS.map((value) => ({
                  value,
                  label: t(`prayer.settings.asrSchools.${value}`),
                }))}
                value={getAsrSchool(settings)}
                onChange={(asrSchool) => updatePrayerSettings({ asrSchool })}
                testID="asr-school"
              />
            </View>
          </ListSection>
          <SectionHeader title={t("prayer.settings.offsets")} />
          <PrayerOffsetsCard />
          <HijriOffsetCard />

          <PrayerCredits />
        </>
      )}
      {openSheet === "city" && <CityPickerSheet onClose={closeSheet} />}
      {openSheet === "method" && <MethodSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  asrSchools: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
