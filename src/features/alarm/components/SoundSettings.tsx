import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { alarmSettingsAtom } from "../../../atoms/alarmSettings";
import { useServices } from "../../../atoms/services";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { RadioRow } from "../../../components/RadioRow";
import { StepperRow } from "../../../components/StepperRow";
import {
  MAX_VOLUME_PERCENT,
  MIN_VOLUME_PERCENT,
} from "../../../domain/wake/wakeRules";
import { ALARM_SOUNDS, type AlarmSound } from "../../../models/notification";
import { useSoundPreview } from "../hooks/useSoundPreview";
import { useUpdateAlarmSettings } from "../hooks/useUpdateAlarmSettings";

const SOUND_ICONS: Record<AlarmSound, IconName> = {
  beep: "alarm",
  square520: "square-wave",
  siren: "alarm-light-outline",
  bells: "bell-ring-outline",
};

export function SoundSettings(): ReactNode {
  const { t } = useTranslation();
  const platform = useServices().system.getPlatform();
  const settings = useAtomValue(alarmSettingsAtom);
  const updateSettings = useUpdateAlarmSettings();
  const [isPlaying, setIsPlaying] = useSoundPreview(settings);

  function selectSound(sound: AlarmSound): void {
    updateSettings({ sound });
    setIsPlaying(true);
  }

  return (
    <>
      <Card isList role="radiogroup" aria-label={t("alarm.settings.sound")}>
        {ALARM_SOUNDS.map((sound) => (
          <RadioRow
            key={sound}
            icon={SOUND_ICONS[sound]}
            category="wake"
            title={t(`alarm.sounds.${sound}.title`)}
            description={t(`alarm.sounds.${sound}.description`)}
            isSelected={sound === settings.sound}
            onSelect={() => selectSound(sound)}
            testID={`sound-${sound}`}
          />
        ))}
      </Card>
      <Card>
        <StepperRow
          icon="volume-high"
          category="wake"
          label={t("alarm.settings.volume")}
          value={settings.volumePercent}
          min={MIN_VOLUME_PERCENT}
          max={MAX_VOLUME_PERCENT}
          step={10}
          formatValue={(percent) => `${percent}%`}
          onChange={(volumePercent) => updateSettings({ volumePercent })}
          testID="alarm-volume"
        />
        <AppText variant="bodySmall" isMuted>
          {t(`alarm.settings.volumeNote.${platform}`)}
        </AppText>
        <AppButton
          label={t(isPlaying ? "alarm.settings.stop" : "alarm.settings.play")}
          icon={isPlaying ? "stop" : "play"}
          variant="tonal"
          onPress={() => setIsPlaying(!isPlaying)}
          testID="sound-preview"
        />
      </Card>
    </>
  );
}
