import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { alarmStatusAtom } from "../../../atoms/wake";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Fill } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useHasLargeText } from "../../../components/useHasLargeText";

/** Says whether the OS holds the next alarm, and opens Alarm check. */
export function ReadinessRow(): ReactNode {
  const { t } = useTranslation();
  const { colors, categories } = useAppTheme();
  const navigation = useNavigation();
  const readiness = useAtomValue(alarmStatusAtom)?.readiness;
  const hasLargeText = useHasLargeText();
  const styleByReadiness = {
    ready: { icon: "shield-check", color: categories.prayer.foreground },
    mayBeQuiet: { icon: "volume-low", color: colors.tertiary },
    blocked: { icon: "shield-alert", color: colors.error },
    noAlarm: { icon: "shield-outline", color: colors.onSurfaceVariant },
  } as const;
  const { icon, color } = styleByReadiness[readiness ?? "noAlarm"];

  return (
    <Touchable
      onPress={() => navigation.navigate("AlarmCheck")}
      style={styles.row}
      testID="alarm-readiness"
    >
      <Icon name={icon} size={18} color={color} />
      <Fill>
        <AppText variant="labelMedium" color={color}>
          {readiness
            ? t(`alarm.readiness.${readiness}`)
            : t("today.alarm.checking")}
        </AppText>
      </Fill>
      {!hasLargeText && (
        <AppText variant="labelMedium" isMuted>
          {t("alarm.status.title")}
        </AppText>
      )}
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: -spacing.sm,
  },
});
