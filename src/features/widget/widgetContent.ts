import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { getPlanItemStyle } from "../../components/plan/planItemStyle";
import type { Category } from "../../components/theme/tokens";
import type { Database } from "../../core/database/Database";
import type { Formatter } from "../../core/i18n/Formatter";
import { getPlanItemTitle } from "../../core/i18n/planItemText";
import { logError } from "../../core/logError";
import { loadPlanInputs } from "../../core/plan/loadPlanInputs";
import { buildDayPlans } from "../../domain/plan/buildDayPlan";
import { findCurrentPlanDate } from "../../domain/plan/planBounds";
import { addDaysToDate, toLocalDate } from "../../domain/time/localDate";
import { toTimestamp } from "../../domain/time/localTime";
import type { PlanInputs, PlanItem } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import type { AlarmStatus, Wake } from "../../models/wake";

const ROW_COUNT = 2;

export interface WidgetMessage {
  icon: IconName;
  title: string;
  isWarning: boolean;
}

export interface WidgetAlarm {
  day: string;
  digits: string;
  period: string | null;
  title: string;
}

export interface WidgetItem {
  icon: IconName;
  category: Category;
  title: string;
  time: string;
}

/** Everything that a widget shows, translated and formatted. */
export interface WidgetContent {
  headline: WidgetAlarm | WidgetMessage;
  /** Empty when there is no plan. */
  items: WidgetItem[];
  accessibilityLabel: string;
  /** When time alone makes this content stale. */
  refreshAt: Timestamp | null;
}

interface ContentContext {
  now: Timestamp;
  t: TFunction;
  formatter: Formatter;
}

export function loadWidgetContent(
  database: Database,
  alarmStatus: AlarmStatus,
  context: ContentContext,
): WidgetContent {
  const { t } = context;
  try {
    const inputs = loadPlanInputs(database, toLocalDate(context.now));
    if (inputs) return buildPlanContent(inputs, alarmStatus, context);
    return buildMessageContent({
      icon: "weather-sunset-up",
      title: t("widget.noProfile"),
      isWarning: false,
    });
  } catch (error) {
    logError("Loading the widget content", error);
    return buildMessageContent({
      icon: "database-alert-outline",
      title: t("widget.unreadable"),
      isWarning: true,
    });
  }
}

function buildMessageContent(headline: WidgetMessage): WidgetContent {
  return {
    headline,
    items: [],
    accessibilityLabel: headline.title,
    refreshAt: null,
  };
}

function buildPlanContent(
  inputs: PlanInputs,
  { readiness, registeredWakes }: AlarmStatus,
  context: ContentContext,
): WidgetContent {
  const { now, t, formatter } = context;
  const wake = registeredWakes.find(({ dueAt }) => dueAt > now);
  const headline = describeAlarm(wake, readiness, context);
  const nextItems = listNextItems(inputs, now);
  const items = nextItems.map((item) => ({
    ...getPlanItemStyle(item),
    title: getPlanItemTitle(item, t),
    time: formatter.formatTime(item.plannedAt),
  }));
  const alarmTime =
    "day" in headline ? [headline.day, headline.digits, headline.period] : [];
  return {
    headline,
    items,
    accessibilityLabel: [
      [headline.title, ...alarmTime],
      ...items.map(({ title, time }) => [title, time]),
    ]
      .map((words) => words.join(" ").trim())
      .join(t("common.listSeparator")),
    refreshAt: Math.min(
      // "Tomorrow" becomes "Today".
      toTimestamp(addDaysToDate(toLocalDate(now), 1), "00:00"),
      wake?.dueAt ?? Infinity,
      ...nextItems.map(({ plannedAt }) => plannedAt),
    ),
  };
}

/** The next activity and the next prayer or, without prayers, the next two activities. */
function listNextItems(inputs: PlanInputs, now: Timestamp): PlanItem[] {
  const upcomingItems = buildDayPlans(
    inputs,
    findCurrentPlanDate(inputs, now),
    2,
  )
    .flatMap(({ items }) => items)
    .filter(({ plannedAt, isDone }) => plannedAt > now && !isDone);
  const prayers = upcomingItems
    .filter(({ type }) => type === "prayer")
    .slice(0, 1);
  const activities = upcomingItems.filter(({ type }) => type !== "prayer");
  return [...activities.slice(0, ROW_COUNT - prayers.length), ...prayers];
}

function describeAlarm(
  wake: Wake | undefined,
  readiness: AlarmStatus["readiness"],
  { now, t, formatter }: ContentContext,
): WidgetContent["headline"] {
  if (readiness === "blocked")
    return {
      icon: "alert-outline",
      title: t("alarm.readiness.blocked"),
      isWarning: true,
    };
  if (!wake)
    return {
      icon: "alarm-off",
      title: t("alarm.readiness.noAlarm"),
      isWarning: false,
    };
  return {
    ...formatter.splitTime(wake.dueAt),
    day: formatter.formatRelativeDate(
      toLocalDate(wake.dueAt),
      toLocalDate(now),
    ),
    title: t(`alarm.kinds.${wake.kind}`),
  };
}
