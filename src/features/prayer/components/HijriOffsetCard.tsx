import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useHijriDateLabel } from "../../../components/prayer/useHijriDateLabel";
import { StepperRow } from "../../../components/StepperRow";
import { formatOffset } from "../../../core/i18n/prayerText";
import { MAX_HIJRI_OFFSET_DAYS } from "../../../domain/prayer/defaults";

export function HijriOffsetCard(): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const hijriDate = useHijriDateLabel(useAtomValue(currentDateAtom));
  if (hijriDate === null) return null;
  return (
    <Card>
      <StepperRow
        label={t("prayer.settings.hijri")}
        value={settings.hijriOffsetDays}
        min={-MAX_HIJRI_OFFSET_DAYS}
        max={MAX_HIJRI_OFFSET_DAYS}
        step={1}
        formatValue={formatOffset}
        onChange={(hijriOffsetDays) =>
          updatePrayerSettings({ hijriOffsetDays })
        }
        testID="hijri-offset"
      />
      <AppText variant="bodySmall" isMuted>
        {t("prayer.settings.hijriHint", { hijriDate })}
      </AppText>
    </Card>
  );
}
