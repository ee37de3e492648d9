import type { ReactNode } from "react";

export function WakeOverlay(): ReactNode {
  return null;
}
