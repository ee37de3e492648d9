import type { ReactNode } from "react";

import { useServices } from "../../../atoms/services";
import { PremiumContent } from "../../../components/premium/PremiumContent";
import { MAX_EQUIPMENT_PHOTO_COUNT } from "../../../domain/scan/limits";
import { CaptureScreen } from "../components/CaptureScreen";
import { EquipmentFindings } from "../components/EquipmentFindings";
import { usePhotoScan } from "../hooks/usePhotoScan";

export function EquipmentScanScreen(): ReactNode {
  return (
    <PremiumContent feature="equipmentScan">
      <EquipmentScan />
    </PremiumContent>
  );
}

function EquipmentScan(): ReactNode {
  const { vision } = useServices();
  const scan = usePhotoScan(MAX_EQUIPMENT_PHOTO_COUNT, (photo, signal) =>
    vision.analyzeEquipment(photo, signal),
  );
  return scan.state.status === "done" ? (
    <EquipmentFindings
      result={scan.state.result}
      onEditPhotos={scan.cancelAnalysis}
    />
  ) : (
    <CaptureScreen
      feature="equipmentScan"
      scan={scan}
      testID="equipment-scan-screen"
    />
  );
}
