import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { CityPickerSheet } from "../../../components/prayer/CityPickerSheet";

/** Replaces the times while prayer is turned off or has no location. */
export function PrayerSetupPrompt(): ReactNode {
  const { t } = useTranslation();
  const { isEnabled } = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!isEnabled) {
    return (
      <EmptyState
        icon="mosque"
        category="prayer"
        title={t("prayer.off.title")}
        message={t("prayer.off.message")}
        action={{
          label: t("prayer.off.action"),
          onPress: () => updatePrayerSettings({ isEnabled: true }),
        }}
        testID="prayer-off"
      />
    );
  }
  return (
    <Card isList>
      <EmptyState
        icon="map-marker-outline"
        category="prayer"
        title={t("prayer.location.missingTitle")}
        message={t("prayer.location.missingMessage")}
        action={{
          label: t("prayer.location.choose"),
          onPress: () => setIsPickerOpen(true),
        }}
        testID="prayer-no-location"
      />
      {isPickerOpen && (
        <CityPickerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
