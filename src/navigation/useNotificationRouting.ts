import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { pendingPressAtom } from "../atoms/notificationPress";
import { isAppCoveredAtom } from "../atoms/overlay";
import { preferencesAtom } from "../atoms/preferences";
import { openNotificationScreen } from "./openNotificationScreen";

/** A press waits while the waking sequence covers the app. */
const routablePressAtom = atom((get) =>
  get(isAppCoveredAtom) ? null : get(pendingPressAtom),
);

const routePressAtom = atom(null, (get, set) => {
  const press = get(routablePressAtom);
  if (!press) return;
  set(pendingPressAtom, null);
  // A buddy may never finish onboarding, whose first step links to that screen.
  if (
    get(preferencesAtom).isOnboardingClosed ||
    press.data.destination === "buddy"
  )
    openNotificationScreen(press);
});

export function useNotificationRouting(isNavigatorReady: boolean): void {
  const press = useAtomValue(routablePressAtom);
  const routePress = useSetAtom(routePressAtom);
  useEffect(() => {
    if (isNavigatorReady && press) routePress();
  }, [isNavigatorReady, press, routePress]);
}
