import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/gym";
import { isPremiumAtom } from "../../../atoms/premium";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { PremiumTag } from "../../../components/premium/PremiumTag";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";
import { SectionHeader } from "../../../components/SectionHeader";
import { formatEquipment } from "../gymText";

const MAX_LISTED_COUNT = 3;

export function EquipmentSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremiumFeature = usePremiumGate();
  const isPremium = useAtomValue(isPremiumAtom);
  const equipment = useAtomValue(equipmentAtom);
  const count = equipment.length;
  const names =
    formatEquipment(equipment.slice(0, MAX_LISTED_COUNT), t) +
    (count > MAX_LISTED_COUNT ? "…" : "");

  return (
    <>
      <SectionHeader title={t("gym.yourEquipment")} />
      <Card isList>
        <ListRow
          icon="weight"
          category="work"
          title={
            count > 0 ? t("gym.itemCount", { count }) : t("gym.bodyweight")
          }
          description={count > 0 ? names : t("gym.chooseEquipment")}
          onPress={() => navigation.navigate("Equipment")}
          testID="open-equipment"
        />
        <ListRow
          icon="camera-outline"
          category="wake"
          title={t("gym.scan")}
          onPress={() =>
            openPremiumFeature("equipmentScan", () =>
              navigation.navigate("EquipmentScan"),
            )
          }
          trailing={isPremium ? undefined : <PremiumTag />}
          testID="scan-equipment"
        />
      </Card>
    </>
  );
}
