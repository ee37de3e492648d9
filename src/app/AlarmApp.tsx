import type { ReactNode } from "react";

import type { AppServices } from "../core/platform/AppServices";
import { LockScreenWake } from "../features/alarm/components/LockScreenWake";
import { AppProviders } from "./AppProviders";

/** Android's root over the lock screen. It has no navigator, so it can reach no health data. */
export function AlarmApp({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <LockScreenWake />
    </AppProviders>
  );
}
