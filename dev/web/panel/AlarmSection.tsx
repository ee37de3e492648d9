import type { ReactNode } from "react";

import type { PanelSectionProps } from "./controls";

export function AlarmSection(_props: PanelSectionProps): ReactNode {
  return null;
}
