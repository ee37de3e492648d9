import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";

import { useServices } from "../../../atoms/services";
import type { Timestamp } from "../../../models/time";

/**
 * Returns the current time. While the screen is visible, it renders its caller
 * each minute, on resume and at `deadline`; while it is hidden, never.
 */
export function useVisibleTime(deadline: Timestamp | null): Timestamp {
  const { clock, system } = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const now = clock.getTime();

  useEffect(() => {
    if (!isFocused) return;
    const subscriptions = [
      clock.onMinuteChange(requestRender),
      system.onResume(requestRender),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [clock, system, isFocused]);

  // Depends on `now`, because a timer that was suspended in the background fires late.
  useEffect(() => {
    if (isFocused && deadline !== null && deadline > now)
      return clock.startTimer(deadline - now, requestRender);
  }, [clock, deadline, isFocused, now]);

  return now;
}
