import type { ReactNode } from "react";

import type { PanelSectionProps } from "./controls";

export function ScanSection(_props: PanelSectionProps): ReactNode {
  return null;
}
