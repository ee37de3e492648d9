import type { ReactNode } from "react";

import type { PanelSectionProps } from "./controls";

export function PremiumSection(_props: PanelSectionProps): ReactNode {
  return null;
}
