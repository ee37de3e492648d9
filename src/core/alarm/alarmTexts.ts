import type { TFunction } from "i18next";

import type { AlarmTexts } from "../../domain/wake/buildAlarmRequests";
import type { NoticeTexts } from "../../domain/wake/buildWakeNotifications";
import type { Formatter } from "../i18n/Formatter";

export function createAlarmTexts(t: TFunction): AlarmTexts {
  const titleByKind = t("alarm.kinds", { returnObjects: true });
  const ring = {
    body: t("alarm.system.solve"),
    actionLabel: t("alarm.system.open"),
  };
  return {
    getRingMessage: (kind) => ({ ...ring, title: titleByKind[kind] }),
    backup: { ...ring, title: t("alarm.backup.title") },
    countdown: {
      ...ring,
      title: t("alarm.countdown.message"),
      body: t("alarm.system.confirm"),
    },
    check: {
      title: t("alarm.check.title"),
      body: t("alarm.check.message"),
      actionLabel: t("alarm.awake"),
    },
    stopLabel: t("alarm.plainStop.action"),
    unlockMessage: t("alarm.system.unlock"),
  };
}

export function createNoticeTexts(
  t: TFunction,
  { formatTime }: Formatter,
): NoticeTexts {
  return {
    channelName: t("alarm.system.channel"),
    getMissedMessage: ({ dueAt }) => ({
      title: t("alarm.missed.title"),
      body: t("alarm.missed.message", { time: formatTime(dueAt) }),
    }),
    openApp: {
      title: t("alarm.system.openAppTitle"),
      body: t("alarm.system.openAppMessage"),
    },
  };
}
