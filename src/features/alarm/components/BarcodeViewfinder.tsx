import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../atoms/services";
import { ErrorBoundary } from "../../../components/ErrorBoundary";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import {
  radius,
  skyColors,
  skyGradients,
  spacing,
} from "../../../components/theme/tokens";
import type { BarcodeScannerProps } from "../../../core/platform/BarcodeService";

type BarcodeViewfinderProps = Omit<BarcodeScannerProps, "isTorchOn">;

/** The camera with an aiming frame and a torch. A crash of the camera becomes `onError`. */
export function BarcodeViewfinder({
  onScan,
  onError,
}: BarcodeViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function renderFailure(error: unknown): ReactNode {
    return <ErrorReporter error={error} onError={onError} />;
  }

  return (
    <View style={styles.viewfinder} testID="barcode-viewfinder">
      {/* The camera's picture covers the icon once it has started. */}
      <Icon name="barcode" size={96} color={skyColors.outline} />
      <ErrorBoundary renderFallback={renderFailure}>
        <LazyScanner isTorchOn={isTorchOn} onScan={onScan} onError={onError} />
      </ErrorBoundary>
      <View style={styles.frame} />
      <View style={[styles.torch, isTorchOn && styles.torchOn]}>
        <IconAction
          icon={isTorchOn ? "flashlight-off" : "flashlight"}
          label={t(
            isTorchOn ? "alarm.barcode.torchOff" : "alarm.barcode.torchOn",
          )}
          color={isTorchOn ? skyColors.onAccent : skyColors.text}
          onPress={() => setIsTorchOn(!isTorchOn)}
          testID="barcode-torch"
        />
      </View>
    </View>
  );
}

/** Loads the camera library inside the boundary. */
function LazyScanner(props: BarcodeScannerProps): ReactNode {
  const Scanner = useServices().barcode.getScanner();
  return <Scanner {...props} />;
}

function ErrorReporter({
  error,
  onError,
}: Pick<BarcodeScannerProps, "onError"> & { error: unknown }): ReactNode {
  useEffect(() => {
    onError(error);
  }, [error, onError]);
  return null;
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 400,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.hero,
    overflow: "hidden",
    backgroundColor: skyGradients.night[0],
  },
  frame: {
    position: "absolute",
    width: "72%",
    height: "42%",
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: skyColors.accent,
  },
  torch: {
    position: "absolute",
    end: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: skyGradients.night[1],
  },
  torchOn: { backgroundColor: skyColors.accent },
});
