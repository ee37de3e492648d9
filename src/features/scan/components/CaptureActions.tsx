import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Row";
import type { PhotoScan } from "../hooks/usePhotoScan";

/** The footer of `CaptureScreen`. */
export function CaptureActions({ scan }: { scan: PhotoScan }): ReactNode {
  const { t } = useTranslation();
  const { state, photos, maxPhotoCount } = scan;
  const isPicking = state.status === "picking";
  const cameraProps = {
    icon: "camera-outline",
    onPress: () => scan.addPhotos("camera"),
    disabled: isPicking,
    testID: "take-photo",
  } as const;
  const libraryProps = {
    icon: "image-outline",
    onPress: () => scan.addPhotos("library"),
    disabled: isPicking,
    testID: "choose-photo",
  } as const;

  if (state.status === "analyzing")
    return (
      <AppButton
        label={t("common.cancel")}
        variant="tonal"
        isLarge
        onPress={scan.cancelAnalysis}
        testID="cancel-scan"
      />
    );

  if (photos.length === 0) {
    return (
      <>
        <AppButton
          {...cameraProps}
          label={t("scan.photos.take")}
          isLarge
          isLoading={isPicking}
        />
        <AppButton
          {...libraryProps}
          label={t("scan.photos.choose")}
          variant="text"
        />
      </>
    );
  }

  return (
    <>
      {(maxPhotoCount === 1 || photos.length < maxPhotoCount) && (
        <Row gap="sm" wraps>
          <AppButton
            {...cameraProps}
            label={t("scan.photos.camera")}
            variant="tonal"
            style={styles.sourceButton}
          />
          <AppButton
            {...libraryProps}
            label={t("scan.photos.library")}
            variant="tonal"
            style={styles.sourceButton}
          />
        </Row>
      )}
      <AppButton
        key="start"
        label={t("scan.photos.analyze", { count: photos.length })}
        isLarge
        isLoading={isPicking}
        disabled={!scan.isOnline}
        onPress={scan.startAnalysis}
        testID="start-scan"
      />
    </>
  );
}

const styles = StyleSheet.create({
  sourceButton: { flexGrow: 1, minWidth: "45%" },
});
