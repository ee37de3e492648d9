import type { ReactElement } from "react";

import { getDirection } from "../../core/i18n/createI18n";
import type { WidgetRenderer } from "../../core/platform/WidgetService";
import type { Preferences } from "../../models/preferences";
import { PlanWidget } from "./components/PlanWidget";
import type { WidgetContent } from "./widgetContent";
import { getWidgetTheme } from "./widgetTheme";

export function createWidgetRenderer(
  content: WidgetContent,
  { language, themeMode }: Preferences,
): WidgetRenderer {
  const isRtl = getDirection(language) === "rtl";
  return (bounds) => {
    const renderTheme = (isDark: boolean): ReactElement => (
      <PlanWidget
        content={content}
        theme={getWidgetTheme(bounds, isDark, isRtl)}
      />
    );
    return {
      light: renderTheme(themeMode === "dark"),
      dark: themeMode === "system" ? renderTheme(true) : null,
    };
  };
}
