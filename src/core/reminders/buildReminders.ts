import type { TFunction } from "i18next";

import { toLocalDate } from "../../domain/time/localDate";
import type { NotificationChannel } from "../../models/notification";
import {
  DONE_ACTION_ID,
  type NotificationDestination,
  type Reminder,
  type ReminderEvent,
  type ReminderKind,
} from "../../models/reminder";
import type { Timestamp } from "../../models/time";
import type { Formatter } from "../i18n/Formatter";
import { getPrayerTitle } from "../i18n/planItemText";

/** These also pass Focus on iOS. */
const PRIORITY_KINDS: readonly ReminderKind[] = ["prayer", "fasting", "focus"];

/**
 * Builds one notification for each instant, in time order. The texts can show
 * on a locked screen, so they name no dish, amount, weight or task.
 */
export function buildReminders(
  events: ReminderEvent[],
  t: TFunction,
  formatter: Formatter,
): Reminder[] {
  const eventsByInstant = new Map<Timestamp, ReminderEvent[]>();
  for (const event of events)
    eventsByInstant.set(event.fireAt, [
      ...(eventsByInstant.get(event.fireAt) ?? []),
      event,
    ]);
  return [...eventsByInstant.values()]
    .map((group) => buildReminder(group, t, formatter))
    .sort((first, second) => first.fireAt - second.fireAt);
}

/** The first event, a prayer if there is one, gives the sound. A meal gives the action and the screen. */
function buildReminder(
  events: ReminderEvent[],
  t: TFunction,
  formatter: Formatter,
): Reminder {
  const [{ key, fireAt, kind }] = events;
  const food = events.find((event) => "slot" in event);
  const subject = food ?? events[events.length - 1];
  const body = getBody(subject, t, formatter);
  return {
    id: `reminder:${key}`,
    fireAt,
    channel: createChannel(kind, t(`reminders.kinds.${kind}`)),
    title: events.map((event) => getTitle(event, t)).join(" · "),
    body,
    finalBody:
      kind === "focus" ? body : `${body} ${t("reminders.renewalRequest")}`,
    actions: food ? [{ id: DONE_ACTION_ID, label: t("common.done") }] : [],
    data: getPressData(subject),
    hasPriority: events.some((event) => PRIORITY_KINDS.includes(event.kind)),
  };
}

function createChannel(kind: ReminderKind, name: string): NotificationChannel {
  return {
    id: `reminder_${kind}`,
    name,
    sound: kind === "prayer" ? "prayer" : "default",
    urgency: PRIORITY_KINDS.includes(kind) ? "timeSensitive" : "normal",
  };
}

function getTitle(event: ReminderEvent, t: TFunction): string {
  if ("slot" in event) return t(`plan.slots.${event.slot}`);
  if (event.kind === "prayer")
    return getPrayerTitle(event.prayerName, event.fireAt, t);
  return t(`reminders.titles.${event.kind}`);
}

function getBody(
  event: ReminderEvent,
  t: TFunction,
  formatter: Formatter,
): string {
  if (event.kind === "windDown")
    return t("reminders.bedtimeAt", {
      time: formatter.formatTime(event.bedAt),
    });
  if (!("slot" in event)) return t(`reminders.bodies.${event.kind}`);
  const { slot } = event;
  return t(
    `reminders.bodies.${slot === "suhoor" || slot === "iftar" ? slot : "meal"}`,
  );
}

function getPressData(
  event: ReminderEvent,
): { destination: NotificationDestination } & Record<string, string> {
  if ("slot" in event)
    return { destination: "meal", date: event.planDate, itemId: event.itemId };
  if (event.kind === "workout")
    return { destination: "workout", date: toLocalDate(event.fireAt) };
  return { destination: event.kind };
}
