import { atom } from "jotai";

import { databaseAtom } from "../../atoms/database";
import { i18nAtom } from "../../atoms/i18n";
import { preferencesAtom } from "../../atoms/preferences";
import { type AppStore, servicesAtom } from "../../atoms/services";
import { alarmStatusAtom, syncAlarmsAtom } from "../../atoms/wake";
import { createSerialTask } from "../../core/alarm/createSerialTask";
import { Formatter } from "../../core/i18n/Formatter";
import { createWidgetRenderer } from "./createWidgetRenderer";
import { loadWidgetContent } from "./widgetContent";

/** Drawing writes image files, so unchanged content is not drawn again. */
const drawnJsonAtom = atom<string | null>(null);

const drawChangesAtom = atom(null, async (get, set) => {
  const { clock, system, widget } = get(servicesAtom);
  if (!(await widget.hasWidgets())) return;
  // The first read-back from the OS follows shortly, and runs this again.
  const alarmStatus = get(alarmStatusAtom);
  if (!alarmStatus) return;

  // The clock and formatter atoms are not updated in the background.
  const { t } = get(i18nAtom);
  const content = loadWidgetContent(get(databaseAtom), alarmStatus, {
    now: clock.getTime(),
    t,
    formatter: new Formatter(t, system.getLocale().uses24HourClock),
  });
  const preferences = get(preferencesAtom);
  const json = JSON.stringify([content, preferences]);
  if (json === get(drawnJsonAtom)) return;
  await widget.drawWidgets(
    createWidgetRenderer(content, preferences),
    content.refreshAt,
  );
  set(drawnJsonAtom, json);
});

/** Handles a request of the OS. It reads the alarms back first, since a permission may be gone. */
export const redrawWidgetsAtom = atom(null, async (_get, set) => {
  set(drawnJsonAtom, null);
  await set(syncAlarmsAtom);
  await set(drawChangesAtom);
});

export function watchWidgetContent(store: AppStore): void {
  const drawChanges = createSerialTask("Drawing the widgets", () =>
    store.set(drawChangesAtom),
  );
  store.get(databaseAtom).onChange(drawChanges);
  store.get(servicesAtom).system.onResume(drawChanges);
  store.sub(alarmStatusAtom, drawChanges);
  store.sub(preferencesAtom, drawChanges);
}
