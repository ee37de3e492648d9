import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { Stepper } from "../../../components/Stepper";
import { formatOffset } from "../../../core/i18n/prayerText";
import {
  DEFAULT_PRAYER_SETTINGS,
  MAX_PRAYER_OFFSET_MIN,
} from "../../../domain/prayer/defaults";
import { calculatePrayerDay } from "../../../domain/prayer/prayerTimes";
import { PRAYER_NAMES } from "../../../models/prayer";

/** A stepper for each prayer's offset, beside today's resulting time. */
export function PrayerOffsetsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const settings = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const day = calculatePrayerDay(settings, useAtomValue(currentDateAtom));
  const { offsetsMin } = settings;
  return (
    <Card>
      <AppText variant="bodySmall" isMuted>
        {t("prayer.settings.offsetsHint")}
      </AppText>
      {PRAYER_NAMES.map((name) => (
        <Row key={name} wraps gap="xs" style={styles.row}>
          <View>
            <AppText variant="titleSmall">{t(`plan.prayers.${name}`)}</AppText>
            {day && (
              <AppText variant="bodySmall" isMuted testID={`adjusted-${name}`}>
                {formatTime(day.times[name])}
              </AppText>
            )}
          </View>
          <Stepper
            label={t(`plan.prayers.${name}`)}
            value={offsetsMin[name]}
            min={-MAX_PRAYER_OFFSET_MIN}
            max={MAX_PRAYER_OFFSET_MIN}
            step={1}
            formatValue={formatOffset}
            onChange={(offset) =>
              updatePrayerSettings({
                offsetsMin: { ...offsetsMin, [name]: offset },
              })
            }
            testID={`offset-${name}`}
          />
        </Row>
      ))}
      {PRAYER_NAMES.some((name) => offsetsMin[name] !== 0) && (
        <AppButton
          variant="text"
          label={t("prayer.settings.resetOffsets")}
          onPress={() =>
            updatePrayerSettings(
              { offsetsMin: DEFAULT_PRAYER_SETTINGS.offsetsMin },
              t("prayer.settings.offsetsWereReset"),
            )
          }
          testID="reset-offsets"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
});
