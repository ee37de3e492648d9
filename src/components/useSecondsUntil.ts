import { useEffect, useReducer } from "react";

import { useServices } from "../atoms/services";
import { SECOND_MS } from "../domain/time/units";
import type { Timestamp } from "../models/time";

/** Whole seconds until `deadline`. It renders its caller every second, so keep the caller small. */
export function useSecondsUntil(deadline: Timestamp): number {
  const { clock, system } = useServices();
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    const remainingMs = deadline - clock.getTime();
    if (remainingMs > 0)
      return clock.startTimer(
        remainingMs % SECOND_MS || SECOND_MS,
        incrementTickCount,
      );
  }, [clock, deadline, tickCount]);

  useEffect(() => system.onResume(incrementTickCount), [system]);

  return Math.max(0, Math.ceil((deadline - clock.getTime()) / SECOND_MS));
}
