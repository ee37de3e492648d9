import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { RadioRow } from "../../../components/RadioRow";
import { Sheet } from "../../../components/Sheet";
import { getDefaultMethod } from "../../../domain/prayer/countryDefaults";
import { PRAYER_METHODS, type PrayerMethod } from "../../../models/prayer";

export function MethodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);

  function selectMethod(method: PrayerMethod | null): void {
    if (updatePrayerSettings({ method })) onClose();
  }

  return (
    <Sheet title={t("prayer.settings.method")} onClose={onClose} isList>
      <RadioRow
        title={t("prayer.settings.automatic")}
        description={t(`prayer.methods.${getDefaultMethod(settings.location)}`)}
        isSelected={settings.method === null}
        onSelect={() => selectMethod(null)}
        testID="method-automatic"
      />
      {PRAYER_METHODS.map((method) => (
        <RadioRow
          key={method}
          title={t(`prayer.methods.${method}`)}
          isSelected={settings.method === method}
          onSelect={() => selectMethod(method)}
          testID={`method-${method}`}
        />
      ))}
    </Sheet>
  );
}
