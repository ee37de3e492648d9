import type { AppServices } from "../core/platform/AppServices";
import {
  redrawWidgetsAtom,
  watchWidgetContent,
} from "../features/widget/atoms";
import { getAppStore, onStoreStart } from "./getAppStore";

/** Only a phone's entry point calls this: the widget library cannot load in a browser. */
export function registerWidget(services: AppServices): void {
  onStoreStart(watchWidgetContent);
  services.widget.registerBackgroundTask(async () => {
    const store = await getAppStore(services);
    await store.set(redrawWidgetsAtom);
  });
}
