import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/gym";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { useAppTheme } from "../../../components/theme/themes";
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
      <AppText isMuted>{t("gym.equipmentHint")}</AppText>
      <AppButton
        label={t(hasAll ? "gym.clearEquipment" : "gym.fullGym")}
        icon={hasAll ? "close" : "check-all"}
        variant="tonal"
        onPress={toggleAll}
        testID="toggle-all-equipment"
      />
      {EQUIPMENT_GROUPS.map(({ name, kinds }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`gym.equipmentGroups.${name}`)} />
          <Card isList>
            {kinds.map((kind) => (
              <EquipmentRow
                key={kind}
                kind={kind}
                isSelected={equipment.includes(kind)}
              />
            ))}
          </Card>
        </Fragment>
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
  const { colors } = useAppTheme();
  const writeDatabase = useWriteDatabase();
  return (
    <ListRow
      title={t(`gym.equipment.${kind}`)}
      description={
        kind === "inclineBench" ? t("gym.adjustableBench") : undefined
      }
      role="checkbox"
      aria-checked={isSelected}
      onPress={() =>
        writeDatabase((database) => setSelected(database, [kind], !isSelected))
      }
      trailing={
        <Icon
          name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isSelected ? colors.primary : colors.outline}
        />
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
