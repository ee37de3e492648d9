import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { alarmStatusAtom, resolveConditionAtom } from "../../../atoms/wake";
import { Callout } from "../../../components/Callout";

export function PermissionCallout(): ReactNode {
  const { t } = useTranslation();
  const resolveCondition = useSetAtom(resolveConditionAtom);
  const isBlocked = useAtomValue(alarmStatusAtom)?.conditions.some(
    ({ name, status }) => name === "notifications" && status !== "granted",
  );
  if (!isBlocked) return null;
  return (
    <Callout
      severity="error"
      icon="bell-off-outline"
      title={t("alarm.conditions.notifications.problem")}
      message={t("reminders.settings.blocked")}
      action={{
        label: t("alarm.conditions.notifications.action"),
        onPress: () => resolveCondition("notifications"),
      }}
      testID="reminders-blocked"
    />
  );
}
