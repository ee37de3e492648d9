import { useAtomValue } from "jotai";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/gym";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { CheckboxRow } from "../../../components/CheckboxRow";
import { Footnote } from "../../../components/Footnote";
import { ListSection } from "../../../components/ListSection";
import { Screen } from "../../../components/Screen";
import type { Database } from "../../../core/database/Database";
import {
  addEquipment,
  removeEquipment,
} from "../../../core/database/repositories/equipmentRepository";
import {
  EQUIPMENT_GROUPS,
  EQUIPMENT_KINDS,
  type EquipmentKind,
} from "../../../models/gym";

export function EquipmentScreen(): ReactNode {
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const equipment = useAtomValue(equipmentAtom);
  const missingKinds = EQUIPMENT_KINDS.filter(
    (kind) => !equipment.includes(kind),
  );
  const hasAll = missingKinds.length === 0;

  function toggleAll(): void {
    const kinds = hasAll ? equipment : missingKinds;
    writeDatabase((database) => setSelected(database, kinds, !hasAll), {
      message: t(hasAll ? "gym.equipmentCleared" : "gym.equipmentSelected"),
      undo: (database) => setSelected(database, kinds, hasAll),
    });
  }

  return (
    <Screen
      title={t("gym.yourEquipment")}
      subtitle={
        equipment.length > 0
          ? t("gym.itemCount", { count: equipment.length })
          : t("gym.bodyweight")
      }
      testID="equipment-screen"
    >
      <Footnote>{t("gym.equipmentHint")}</Footnote>
      <AppButton
        label={t(hasAll ? "gym.clearEquipment" : "gym.fullGym")}
        icon={hasAll ? "close" : "check-all"}
        variant="tonal"
        onPress={toggleAll}
        testID="toggle-all-equipment"
      />
      {EQUIPMENT_GROUPS.map(({ name, kinds }) => (
        <ListSection key={name} title={t(`gym.equipmentGroups.${name}`)}>
          {kinds.map((kind) => (
            <EquipmentRow
              key={kind}
              kind={kind}
              isSelected={equipment.includes(kind)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

function EquipmentRow({
  kind,
  isSelected,
}: {
  kind: EquipmentKind;
  isSelected: boolean;
}): ReactNode {
  const { t } = useTranslation();

  const writeDatabase = useWriteDatabase();
  return (
    <CheckboxRow
      title={t(`gym.equipment.${kind}`)}
      description={
        kind === "inclineBench" ? t("gym.adjustableBench") : undefined
      }
      isChecked={isSelected}
      onToggle={() =>
        writeDatabase((database) => setSelected(database, [kind], !isSelected))
      }

      testID={`equipment-${kind}`}
    />
  );
}

function setSelected(
  database: Database,
  kinds: readonly EquipmentKind[],
  isSelected: boolean,
): void {
  if (isSelected) addEquipment(database, kinds, "list");
  else removeEquipment(database, kinds);
}
