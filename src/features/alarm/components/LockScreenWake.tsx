import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";

import { isLockScreenMountedAtom } from "../../../atoms/overlay";
import { useServices } from "../../../atoms/services";
import {
  foremostWakeAtom,
  redundantWakeAtom,
  restoreWakeStateAtom,
} from "../../../atoms/wake";
import { logError } from "../../../core/logError";
import { RedundantWakeStep } from "../steps/RedundantWakeStep";
import { WakeSequence } from "./WakeSequence";

/** Shows the waking sequence, and returns to the lock screen when it ends. */
export function LockScreenWake(): ReactNode {
  const { alarms } = useServices();
  const wakeState = useAtomValue(foremostWakeAtom);
  const redundantWake = useAtomValue(redundantWakeAtom);
  const restoreWakeState = useSetAtom(restoreWakeStateAtom);
  const setIsMounted = useSetAtom(isLockScreenMountedAtom);
  const [isRestored, setIsRestored] = useState(false);
  const isFinished = isRestored && !wakeState && !redundantWake;

  useEffect(() => {
    setIsMounted(true);
    return () => setIsMounted(false);
  }, [setIsMounted]);

  // In a process that was already running, this root can mount before the event arrives.
  useEffect(() => {
    restoreWakeState().then(
      () => setIsRestored(true),
      // The screen is never reported ready, so native code offers the plain stop.
      (error) => logError("restoreWakeState", error),
    );
  }, [restoreWakeState]);

  useEffect(() => {
    if (isFinished) alarms.closeAlarmScreen();
  }, [alarms, isFinished]);

  if (!wakeState)
    return redundantWake && <RedundantWakeStep wake={redundantWake} />;
  return (
    <WakeSequence state={wakeState} onClose={() => alarms.closeAlarmScreen()} />
  );
}
