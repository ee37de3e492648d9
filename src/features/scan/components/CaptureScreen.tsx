import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { useAppTheme } from "../../../components/theme/themes";
import type { ScanFeature } from "../../../models/scan";
import type { PhotoScan } from "../hooks/usePhotoScan";
import { CaptureActions } from "./CaptureActions";
import { FailureCallout } from "./FailureCallout";
import { PhotoGrid } from "./PhotoGrid";
import { ScanIntro } from "./ScanIntro";

interface CaptureScreenProps {
  feature: ScanFeature;
  scan: PhotoScan;
  testID: string;
}

/** Every state of a scan before its findings. */
export function CaptureScreen({
  feature,
  scan,
  testID,
}: CaptureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { state, photos, maxPhotoCount } = scan;
  const lastFailure = state.status === "idle" ? state.failure : null;
  const failure = scan.isOnline ? lastFailure : "offline";
  return (
    <Screen
      // Resets the scroll offset, so that the progress or failure is visible.
      key={String(state.status === "analyzing")}
      title={t(`premium.features.${feature}.title`)}
      footer={<CaptureActions scan={scan} />}
      testID={testID}
    >
      {failure && <FailureCallout failure={failure} />}
      {state.status === "analyzing" && (
        <AnalysisProgress
          title={t(`scan.${feature}.analyzing`, {
            number: state.photoIndex + 1,
            photoCount: photos.length,
          })}
        />
      )}
      {photos.length > 0 && maxPhotoCount > 1 && (
        <SectionHeader
          title={t("scan.photos.title")}
          caption={t("scan.photos.count", {
            photoCount: photos.length,
            maxPhotoCount,
          })}
        />
      )}
      {photos.length > 0 ? (
        <PhotoGrid scan={scan} />
      ) : (
        <ScanIntro feature={feature} maxPhotoCount={maxPhotoCount} />
      )}
      {state.status === "awaitingConsent" && (
        <ConfirmSheet
          title={t("scan.consent.title")}
          message={t("scan.consent.message")}
          confirmLabel={t("scan.consent.confirm")}
          cancelLabel={t("scan.consent.cancel")}
          onConfirm={scan.grantConsent}
          onClose={scan.cancelAnalysis}
        />
      )}
    </Screen>
  );
}

function AnalysisProgress({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card aria-live="polite" testID="scan-progress">
      <Row gap="lg">
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <Fill>
          <AppText variant="titleMedium">{title}</AppText>
          <AppText variant="bodySmall" isMuted>
            {t("scan.photos.analyzingHint")}
          </AppText>
        </Fill>
      </Row>
    </Card>
  );
}
