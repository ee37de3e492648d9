import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/gym";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { CheckboxRow } from "../../../components/CheckboxRow";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { ListSection } from "../../../components/ListSection";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Tag } from "../../../components/Tag";
import {
  addEquipment,
  removeEquipment,
} from "../../../core/database/repositories/equipmentRepository";
import type { ScanResult } from "../../../core/vision/analyzePhotos";
import type { EquipmentKind } from "../../../models/gym";

interface EquipmentFindingsProps {
  result: ScanResult<EquipmentKind>;
  onEditPhotos: () => void;
}

/** Stores nothing until the user confirms, and never removes equipment. */
export function EquipmentFindings({
  result: { findings, failedPhotoCount },
  onEditPhotos,
}: EquipmentFindingsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeDatabase = useWriteDatabase();
  // A snapshot, so that the lists do not change during the closing transition.
  const [storedKinds] = useState(useAtomValue(equipmentAtom));
  const newKinds = findings.filter((kind) => !storedKinds.includes(kind));
  const knownKinds = findings.filter((kind) => storedKinds.includes(kind));
  const [selectedKinds, setSelectedKinds] = useState(newKinds);
  const count = selectedKinds.length;

  function toggleKind(kind: EquipmentKind): void {
    setSelectedKinds((kinds) =>
      kinds.includes(kind)
        ? kinds.filter((other) => other !== kind)
        : [...kinds, kind],
    );
  }

  function confirmSelection(): void {
    const isSaved =
      count === 0 ||
      writeDatabase((database) => addEquipment(database, selectedKinds, "ai"), {
        message: t("scan.findings.added"),
        undo: (database) => removeEquipment(database, selectedKinds),
      });
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      title={t("premium.features.equipmentScan.title")}
      footer={
        <>
          <AppButton
            label={
              count > 0 ? t("scan.findings.add", { count }) : t("common.done")
            }
            isLarge
            onPress={confirmSelection}
            testID="confirm-equipment"
          />
          <AppButton
            label={t("scan.findings.editPhotos")}
            variant="text"
            onPress={onEditPhotos}
            testID="edit-photos"
          />
        </>
      }
      testID="equipment-findings-screen"
    >
      {failedPhotoCount > 0 && (
        <Callout
          severity="warning"
          icon="image-search-outline"
          message={t("scan.findings.failedPhotos", { count: failedPhotoCount })}
        />
      )}
      {newKinds.length === 0 ? (
        <EmptyState
          icon="check-all"
          title={t("scan.findings.nothingNew")}
          message={t("scan.findings.nothingNewHint")}
        />
      ) : (
        <>
          <ListSection title={t("scan.findings.title")}>
            {newKinds.map((kind) => (
              <CheckboxRow
                key={kind}
                title={t(`gym.equipment.${kind}`)}
                isChecked={selectedKinds.includes(kind)}
                onToggle={() => toggleKind(kind)}
                testID={`finding-${kind}`}
              />
            ))}
          </ListSection>
          <Footnote>{t("scan.findings.hint")}</Footnote>
        </>
      )}
      {knownKinds.length > 0 && (
        <Card testID="known-equipment">
          <AppText variant="titleSmall">{t("scan.findings.known")}</AppText>
          <Row gap="sm" wraps>
            {knownKinds.map((kind) => (
              <Tag
                key={kind}
                label={t(`gym.equipment.${kind}`)}
                category="work"
              />
            ))}
          </Row>
        </Card>
      )}
    </Screen>
  );
}
