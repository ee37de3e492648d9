import type { NavigatorScreenParams } from "@react-navigation/native";

import { getWeekday } from "../domain/time/localDate";
import type { NotificationPress } from "../models/notification";
import type { NotificationDestination } from "../models/reminder";
import type { TabParams } from "../models/routes";
import { navigationRef } from "./navigationRef";

/** A ring and "Are you awake?" open no route: the waking sequence shows them. */
export function openNotificationScreen({
  notificationId,
  data,
}: NotificationPress): void {
  if (notificationId.startsWith("missed:"))
    return navigationRef.navigate("AlarmCheck");
  if (notificationId === "openApp") return openTab({ screen: "Today" });

  const { date, itemId } = data;
  switch (data.destination as NotificationDestination | undefined) {
    case "prayer":
      return navigationRef.navigate("Prayer");
    case "meal":
      return navigationRef.navigate("MealDetail", { date, itemId });
    case "workout":
      return navigationRef.navigate("Gym", { weekday: getWeekday(date) });
    case "buddy":
      return navigationRef.navigate("Buddy");
    case "water":
      return openTab({ screen: "Meals", params: { section: "today" } });
    case "weighIn":
      return openTab({ screen: "Meals", params: { section: "weight" } });
    case "windDown":
      return openTab({ screen: "Sleep" });
    case "focus":
      return openTab({ screen: "Focus" });
  }
}

/** Closes the routes above the tabs. An editor with unsaved changes asks first. */
function openTab(params: NavigatorScreenParams<TabParams>): void {
  navigationRef.navigate("Tabs", params, { pop: true });
}
