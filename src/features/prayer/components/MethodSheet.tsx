import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { getDefaultMethod } from "../../../domain/prayer/countryDefaults";
import { PRAYER_METHODS } from "../../../models/prayer";

export function MethodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);

  const automaticOption = {
    value: null,
    title: t("prayer.settings.automatic"),
    description: t(`prayer.methods.${getDefaultMethod(settings.location)}`),
    testID: "method-automatic",
  };
  const methodOptions = PRAYER_METHODS.map((method) => ({
    value: method,
    title: t(`prayer.methods.${method}`),
    testID: `method-${method}`,
  }));

  return (
    <ChoiceSheet
      title={t("prayer.settings.method")}
      options={[automaticOption, ...methodOptions]}
      value={settings.method}
      onChange={(method) => updatePrayerSettings({ method })}
      onClose={onClose}
    />
  );
}
