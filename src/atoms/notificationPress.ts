import { atom } from "jotai";

import { markItemDone } from "../core/reminders/markItemDone";
import type { NotificationPress } from "../models/notification";
import { DONE_ACTION_ID } from "../models/reminder";
import { type AppStore, servicesAtom } from "./services";
import { syncAlarmsAtom } from "./wake";
import { writeDatabaseAtom } from "./writeDatabase";

/** The latest tap on a notification's body, until the navigator has handled it. */
export const pendingPressAtom = atom<NotificationPress | null>(null);

/** Needs no root, so that an action works with the app closed. */
export function watchNotificationPresses(store: AppStore): void {
  store.get(servicesAtom).notifications.onPress(async (press) => {
    if (press.actionId === null) store.set(pendingPressAtom, press);
    if (press.actionId !== DONE_ACTION_ID) return;
    const { date, itemId } = press.data;
    store.set(writeDatabaseAtom, (database) =>
      markItemDone(database, date, itemId),
    );
    // Awaited, so that the OS does not suspend the process halfway through.
    await store.set(syncAlarmsAtom);
  });
}
