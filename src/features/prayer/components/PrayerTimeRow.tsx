import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { getPrayerTitle } from "../../../core/i18n/planItemText";
import type { PrayerDay, PrayerName } from "../../../models/prayer";
import type { Timestamp } from "../../../models/time";

type TimeName = keyof PrayerDay["times"];

const ICON_BY_NAME: Record<TimeName, IconName> = {
  fajr: "weather-sunset",
  sunrise: "weather-sunset-up",
  dhuhr: "white-balance-sunny",
  asr: "weather-partly-cloudy",
  maghrib: "weather-sunset-down",
  isha: "weather-night",
};

interface PrayerTimeRowProps {
  name: TimeName;
  time: Timestamp;
  isNext: boolean;
}

export function PrayerTimeRow({
  name,
  time,
  isNext,
}: PrayerTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { foreground, container } = useAppTheme().categories.prayer;
  const title = getPrayerTitle(name, time, t);
  const isSunrise = name === "sunrise";
  const color = isNext ? foreground : undefined;
  return (
    <Row
      style={[styles.row, isNext && { backgroundColor: container }]}
      testID={`prayer-row-${name}`}
    >
      <Icon name={ICON_BY_NAME[name]} color={color} />
      <Row wraps gap="xs" accessible style={styles.text}>
        <AppText
          variant={isSunrise ? "bodyMedium" : "titleSmall"}
          color={color}
          isMuted={isSunrise}
        >
          {title}
        </AppText>
        <AppText
          variant={isSunrise ? "bodyMedium" : "titleMedium"}
          color={color}
          isMuted={isSunrise}
        >
          {formatTime(time)}
        </AppText>
      </Row>
      {isSunrise ? (
        <View style={styles.toggleSpace} />
      ) : (
        <AlarmToggle name={name} title={title} />
      )}
    </Row>
  );
}

function AlarmToggle({
  name,
  title,
}: {
  name: PrayerName;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isAlarmOn, isFajrWakeOn } = useAtomValue(prayerSettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const isOn = isAlarmOn[name];
  const onIcon = name === "fajr" && isFajrWakeOn ? "bell-ring" : "bell";
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t("prayer.alarmFor", { prayer: title })}
      onPress={() =>
        updatePrayerSettings({
          isAlarmOn: { ...isAlarmOn, [name]: !isOn },
          // A Fajr alarm that is shown as off must not ring as the loud alarm.
          isFajrWakeOn: isFajrWakeOn && name !== "fajr",
        })
      }
      style={styles.toggle}
      testID={`prayer-alarm-${name}`}
    >
      <Icon
        name={isOn ? onIcon : "bell-off-outline"}
        color={isOn ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    marginHorizontal: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radius.chip,
  },
  text: { flex: 1, justifyContent: "space-between" },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  toggleSpace: { width: MIN_TOUCH_SIZE },
});
