import { type ReactNode, useEffect } from "react";

import { useServices } from "../../../atoms/services";
import { ErrorBoundary } from "../../../components/ErrorBoundary";
import { Fill } from "../../../components/Row";
import type { WakeState } from "../../../models/wake";
import {
  type CameraOwnership,
  useCameraOwnership,
} from "../hooks/useCameraOwnership";
import { AwaitingBackupStep } from "../steps/AwaitingBackupStep";
import { AwaitingCheckStep } from "../steps/AwaitingCheckStep";
import { BarcodeStep } from "../steps/BarcodeStep";
import { CheckStep } from "../steps/CheckStep";
import { CountdownStep } from "../steps/CountdownStep";
import { MathStep } from "../steps/MathStep";
import { PlainStopStep } from "../steps/PlainStopStep";

interface WakeSequenceProps {
  state: WakeState;
  /** Leaves a step that only waits. The sequence goes on. */
  onClose: () => void;
}

/** The current step of a wake, or the plain stop if that step crashes. */
export function WakeSequence({ state, onClose }: WakeSequenceProps): ReactNode {
  const { alarms } = useServices();
  const camera = useCameraOwnership();
  const wakeId = state.wake.id;

  useEffect(() => alarms.reportScreenReady(), [alarms, state]);

  function renderPlainStop(): ReactNode {
    return <PlainStopStep wakeId={wakeId} />;
  }

  return (
    <Fill onTouchStart={camera.claimCamera}>
      <ErrorBoundary key={wakeId} renderFallback={renderPlainStop}>
        <CurrentStep state={state} onClose={onClose} camera={camera} />
      </ErrorBoundary>
    </Fill>
  );
}

function CurrentStep({
  state,
  onClose,
  camera,
}: WakeSequenceProps & { camera: CameraOwnership }): ReactNode {
  switch (state.phase) {
    case "math":
      return <MathStep state={state} />;
    case "barcode":
      return <BarcodeStep state={state} camera={camera} />;
    case "countdown":
      return <CountdownStep state={state} />;
    case "awaitingCheck":
      return <AwaitingCheckStep state={state} onClose={onClose} />;
    case "check":
      return <CheckStep state={state} />;
    case "awaitingBackup":
      return <AwaitingBackupStep state={state} onClose={onClose} />;
  }
}
