import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { isWakeOverlayShownAtom } from "../../../atoms/overlay";
import {
  alreadyUpWakeIdAtom,
  foremostWakeAtom,
  imminentWakeAtom,
  redundantWakeAtom,
  timedOutWakeAtom,
} from "../../../atoms/wake";
import { MINUTE_MS } from "../../../domain/time/units";
import type { WakeState } from "../../../models/wake";
import { AlreadyUpStep } from "../steps/AlreadyUpStep";
import { MissedStep } from "../steps/MissedStep";
import { RedundantWakeStep } from "../steps/RedundantWakeStep";
import { WakeSequence } from "./WakeSequence";

/** After this, only Today's banner reports the timeout. */
const MISSED_SCREEN_DURATION_MS = 30 * MINUTE_MS;

const recentTimeoutAtom = atom((get) => {
  const state = get(timedOutWakeAtom);
  if (!state) return null;
  const ageMs = get(currentMinuteAtom) - state.phaseStartedAt;
  return ageMs < MISSED_SCREEN_DURATION_MS ? state : null;
});

const alreadyUpWakeAtom = atom((get) => {
  const wake = get(imminentWakeAtom);
  return wake?.id === get(alreadyUpWakeIdAtom) ? wake : null;
});

/** Shows the waking sequence above the whole app. */
export function WakeOverlay(): ReactNode {
  const wakeState = useAtomValue(foremostWakeAtom);
  const alreadyUpWake = useAtomValue(alreadyUpWakeAtom);
  const redundantWake = useAtomValue(redundantWakeAtom);
  const recentTimeout = useAtomValue(recentTimeoutAtom);
  // A waiting step can be closed. The next step is a new state, and shows again.
  const [closedState, setClosedState] = useState<WakeState | null>(null);

  function renderStep(): ReactNode {
    if (wakeState && wakeState !== closedState) {
      return (
        <WakeSequence
          state={wakeState}
          onClose={() => setClosedState(wakeState)}
        />
      );
    }
    if (alreadyUpWake) return <AlreadyUpStep wake={alreadyUpWake} />;
    if (redundantWake) return <RedundantWakeStep wake={redundantWake} />;
    return recentTimeout && <MissedStep state={recentTimeout} />;
  }

  const step = renderStep();
  return step && <AppCover>{step}</AppCover>;
}

function AppCover({ children }: { children: ReactNode }): ReactNode {
  const setIsShown = useSetAtom(isWakeOverlayShownAtom);

  useEffect(() => {
    Keyboard.dismiss();
    setIsShown(true);
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => true,
    );
    return () => {
      subscription.remove();
      setIsShown(false);
    };
  }, [setIsShown]);

  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
