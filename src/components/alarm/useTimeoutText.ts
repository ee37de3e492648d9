import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import type { WakeState } from "../../models/wake";

/** Tells an alarm that was slept through from one that the phone never rang. */
export function useTimeoutText({ wake, rangAt }: WakeState): {
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(wake.dueAt);
  const kind = rangAt === null ? "notRung" : "missed";
  return {
    title: t(`alarm.${kind}.title`),
    message: t(`alarm.${kind}.message`, { time }),
  };
}
