import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { planInputsAtom } from "../../../atoms/plan";
import { openSleepAtom } from "../../../atoms/sleep";
import { alarmStatusAtom } from "../../../atoms/wake";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AlarmWarningBanner } from "../../../components/alarm/AlarmWarningBanner";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { NoticeBar } from "../../../components/NoticeBar";
import { AdhkarReader } from "../../../components/prayer/AdhkarReader";
import { SkyScreen } from "../../../components/SkyScreen";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { recordWakeTime } from "../../../core/database/repositories/planRepository";
import {
  closeOpenSleepLog,
  discardOpenSleep,
  openSleepLog,
} from "../../../core/database/repositories/sleepRepository";
import {
  addExtraAlarm,
  removeExtraAlarm,
} from "../../../core/database/repositories/wakeRepository";
import { findStartedPlanDate } from "../../../domain/sleep/plannedSleep";
import { HOUR_MS, MINUTE_MS } from "../../../domain/time/units";
import type { RouteProps } from "../../../models/routes";
import type { Timestamp } from "../../../models/time";
import { sleepNowAlarmAtom } from "../atoms";
import { WakeTimeOptions } from "../components/WakeTimeOptions";

/** An alarm further away than this does not end the current sleep. */
const ALARM_HORIZON_MS = 12 * HOUR_MS;

export function SleepNowScreen({
  navigation,
}: RouteProps<"SleepNow">): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const now = useAtomValue(currentMinuteAtom);
  const planInputs = useAtomValue(planInputsAtom);
  const openSleep = useAtomValue(openSleepAtom);
  const sleepNowAlarm = useAtomValue(sleepNowAlarmAtom);
  const nextWake = useAtomValue(alarmStatusAtom)?.registeredWakes.find(
    (wake) => wake.dueAt - now <= ALARM_HORIZON_MS,
  );

  useEffect(() => {
    if (!openSleep) navigation.goBack();
  }, [navigation, openSleep]);

  function finishSleep(bedAt: Timestamp): void {
    const startedDate =
      planInputs && findStartedPlanDate(planInputs, { bedAt, wakeAt: now });
    writeDatabase((database) => {
      if (startedDate) recordWakeTime(database, startedDate, now);
      closeOpenSleepLog(database, now);
      // Still open only if the clock was set back to before `bedAt`.
      discardOpenSleep(database);
      removeExtraAlarm(database, "sleepNow");
    });
  }

  function cancelSleep(bedAt: Timestamp): void {
    writeDatabase(
      (database) => {
        discardOpenSleep(database);
        removeExtraAlarm(database, "sleepNow");
      },
      {
        message: t("sleep.now.cancelled"),
        undo: (database) => {
          openSleepLog(database, bedAt);
          if (sleepNowAlarm) addExtraAlarm(database, sleepNowAlarm);
        },
      },
    );
  }

  return (
    <SkyScreen
      phase="night"
      overlay={<NoticeBar />}
      footer={
        openSleep && (
          <>
            <AppButton
              label={t("sleep.now.up")}
              variant="sky"
              isLarge
              onPress={() => finishSleep(openSleep.bedAt)}
              testID="finish-sleep"
            />
            <AppButton
              label={t("sleep.now.cancel")}
              variant="skyText"
              onPress={() => cancelSleep(openSleep.bedAt)}
              testID="cancel-sleep"
            />
          </>
        )
      }
      testID="sleep-now-screen"
    >
      {openSleep && (
        <>
          <View style={styles.close}>
            <IconAction
              icon="chevron-down"
              label={t("common.back")}
              color={skyColors.text}
              onPress={() => navigation.goBack()}
              testID="close-button"
            />
          </View>
          <View style={styles.heading}>
            <Icon name="weather-night" size={64} color={skyColors.accent} />
            <SkyText
              variant="headlineLarge"

              isCentered
              role="heading"
            >
              {t("sleep.now.title")}
            </SkyText>
            <AppText
              variant="titleSmall"
              color={skyColors.accent}
              isCentered
              aria-live="polite"
            >
              {nextWake
                ? t("sleep.now.nextAlarm", {
                    duration: formatDuration(
                      (nextWake.dueAt - now) / MINUTE_MS,
                    ),
                  })
                : t("sleep.now.noAlarm")}
            </AppText>
            <SkyText isMuted isCentered>
              {t("sleep.now.since", { time: formatTime(openSleep.bedAt) })}
            </SkyText>
          </View>
          <AlarmWarningBanner />
          <WakeTimeOptions bedAt={openSleep.bedAt} />
          <AdhkarReader occasion="beforeSleep" />
        </>
      )}
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
  },
  close: {
    position: "absolute",
    top: spacing.sm,
    start: spacing.sm,
    zIndex: 1,
  },
});
