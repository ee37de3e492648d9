import type { ReactElement } from "react";

import type { Timestamp } from "../../models/time";

/** In dp. The user can resize either provider. */
export interface WidgetBounds {
  width: number;
  height: number;
}

/** Android shows `dark`, if it is not null, while the system is in dark mode. */
export type WidgetRenderer = (bounds: WidgetBounds) => {
  light: ReactElement;
  dark: ReactElement | null;
};

/** The Android home-screen widgets. An iPhone never has any. */
export interface WidgetService {
  hasWidgets(): Promise<boolean>;
  /** Draws every placed widget, and requests the next update for `refreshAt`. */
  drawWidgets(
    render: WidgetRenderer,
    refreshAt: Timestamp | null,
  ): Promise<void>;
  /** Call once at the entry point. `update` runs whenever the OS requests a drawing. */
  registerBackgroundTask(update: () => Promise<void>): void;
}
