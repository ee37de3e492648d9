import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/gym";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { PremiumRow } from "../../../components/premium/PremiumRow";
import { formatEquipment } from "../gymText";

const MAX_LISTED_COUNT = 3;

export function EquipmentSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const equipment = useAtomValue(equipmentAtom);
  const count = equipment.length;
  const names =
    formatEquipment(equipment.slice(0, MAX_LISTED_COUNT), t) +
    (count > MAX_LISTED_COUNT ? "…" : "");

  return (
    <ListSection title={t("gym.yourEquipment")}>
      <ListRow
        icon="weight"
        category="work"
        title={count > 0 ? t("gym.itemCount", { count }) : t("gym.bodyweight")}
        description={count > 0 ? names : t("gym.chooseEquipment")}
        onPress={() => navigation.navigate("Equipment")}
        testID="open-equipment"
      />
      <PremiumRow
        feature="equipmentScan"
        icon="camera-outline"
        category="wake"
        title={t("gym.scan")}
        onOpen={() => navigation.navigate("EquipmentScan")}
        testID="scan-equipment"
      />
    </ListSection>
  );
}
