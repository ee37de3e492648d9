import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";

import NativeWidgetRefresh from "../native/NativeWidgetRefresh";
import type { WidgetService } from "../WidgetService";

const PROVIDER_NAMES = ["PlanWidgetSmall", "PlanWidgetWide"];

export const deviceWidget: WidgetService = {
  hasWidgets,
  async drawWidgets(renderWidget, refreshAt) {
    if (refreshAt === null) NativeWidgetRefresh?.cancelRefresh();
    else NativeWidgetRefresh?.scheduleRefresh(refreshAt);
    await Promise.all(
      PROVIDER_NAMES.map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    );
  },
  registerBackgroundTask(update) {
    if (!NativeWidgetRefresh) return;
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== "WIDGET_DELETED") await update();
      else if (!(await hasWidgets())) NativeWidgetRefresh?.cancelRefresh();
    });
  },
};

async function hasWidgets(): Promise<boolean> {
  if (!NativeWidgetRefresh) return false;
  const widgets = await Promise.all(
    PROVIDER_NAMES.map((name) => getWidgetInfo(name)),
  );
  return widgets.flat().length > 0;
}
