import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { Tag } from "../../../components/Tag";
import type { RecentAlert } from "../../../core/database/repositories/buddyAlertRepository";
import { getAlertStatus } from "../../../domain/buddy/alertDelivery";
import { toLocalDate } from "../../../domain/time/localDate";
import { recentAlertsAtom } from "../atoms";

const STYLE_BY_KIND = {
  missed: { icon: "alarm-off", category: "wake" },
  test: { icon: "bell-check-outline", category: "work" },
} as const;

const CATEGORY_BY_STATUS = {
  sending: "work",
  sent: "prayer",
  failed: "gym",
} as const;

export function AlertHistory(): ReactNode {
  const { t } = useTranslation();
  const alerts = useAtomValue(recentAlertsAtom);
  return (
    <ListSection title={t("buddy.history.title")}>
      {alerts.length === 0 && (
        <ListRow
          icon="bell-sleep-outline"
          category="sleep"
          {...t("buddy.history.empty", { returnObjects: true })}
        />
      )}
      {alerts.map((alert) => (
        <AlertRow key={alert.alertId} alert={alert} />
      ))}
    </ListSection>
  );
}

function AlertRow({ alert }: { alert: RecentAlert }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const now = useAtomValue(currentMinuteAtom);
  const status = getAlertStatus(alert, now);
  const date = formatRelativeDate(
    toLocalDate(alert.occurredAt),
    toLocalDate(now),
  );
  return (
    <ListRow
      {...STYLE_BY_KIND[alert.kind]}
      title={
        status === "received"
          ? t(`buddy.notification.${alert.kind}Title`)
          : t(`buddy.history.${alert.kind}`)
      }
      description={`${date} · ${formatTime(alert.occurredAt)}`}
      trailing={
        status !== "received" && (
          <Tag
            label={t(`buddy.history.${status}`)}
            category={CATEGORY_BY_STATUS[status]}
          />
        )
      }
      testID="buddy-alert"
    />
  );
}
