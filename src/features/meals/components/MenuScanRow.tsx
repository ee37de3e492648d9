import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { PremiumTag } from "../../../components/premium/PremiumTag";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";

export function MenuScanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremiumFeature = usePremiumGate();
  return (
    <ListRow
      icon="storefront-outline"
      category="meal"
      title={t("meals.today.eatingOut")}
      description={t("premium.features.menuScan.summary")}
      trailing={<PremiumTag />}
      onPress={() =>
        openPremiumFeature("menuScan", () => navigation.navigate("MenuScan"))
      }
      testID="eating-out"
    />
  );
}
