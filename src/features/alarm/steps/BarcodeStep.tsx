import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { lastBarcodeAtom, useWakeDispatch } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import { isBarcodeAccepted } from "../../../domain/wake/barcode";
import { BARCODE_TIMEOUT_MS } from "../../../domain/wake/wakeRules";
import type { WakeState } from "../../../models/wake";
import { BarcodeViewfinder } from "../components/BarcodeViewfinder";
import { StepCaption } from "../components/StepCaption";
import { StepIndicator } from "../components/StepIndicator";
import { StepScreen } from "../components/StepScreen";
import type { CameraOwnership } from "../hooks/useCameraOwnership";

interface BarcodeStepProps {
  state: WakeState;
  camera: CameraOwnership;
}

export function BarcodeStep({ state, camera }: BarcodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useWakeDispatch(state.wake.id);
  const lastBarcode = useAtomValue(lastBarcodeAtom);
  const [isRejected, setIsRejected] = useState(false);
  const [offersMath, setOffersMath] = useState(false);

  useEffect(() => {
    // Negative if the clock was set back.
    const elapsedMs = Math.max(0, clock.getTime() - state.phaseStartedAt);
    return clock.startTimer(BARCODE_TIMEOUT_MS - elapsedMs, () =>
      setOffersMath(true),
    );
  }, [clock, state.phaseStartedAt]);

  const skipBarcode = useCallback(
    () => dispatch({ type: "barcodeSkipped" }),
    [dispatch],
  );

  function handleScan(code: string): void {
    if (isBarcodeAccepted(code, lastBarcode))
      dispatch({ type: "barcodeScanned", code });
    else setIsRejected(true);
  }

  return (
    <StepScreen
      header={<StepIndicator state={state} />}
      title={t("alarm.barcode.title")}
      message={t("alarm.barcode.message")}
      footer={
        <>
          <StepCaption
            variant={isRejected ? "titleMedium" : "bodyMedium"}
            aria-live="polite"
          >
            {t(isRejected ? "alarm.barcode.refused" : "alarm.barcode.hint")}
          </StepCaption>
          {offersMath && (
            <AppButton
              label={t("alarm.barcode.fallback")}
              variant="sky"
              isLarge
              onPress={skipBarcode}
              testID="barcode-fallback"
            />
          )}
        </>
      }
      testID="wake-barcode-screen"
    >
      {camera.isOwner ? (
        <BarcodeViewfinder onScan={handleScan} onError={skipBarcode} />
      ) : (
        <AppButton
          label={t("alarm.barcode.openCamera")}
          icon="camera-outline"
          variant="sky"
          isLarge
          onPress={camera.claimCamera}
          testID="barcode-open-camera"
        />
      )}
    </StepScreen>
  );
}
