import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PremiumRow } from "../../../components/premium/PremiumRow";

export function MenuScanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PremiumRow
      feature="menuScan"
      icon="storefront-outline"
      title={t("scan.menuScan.headline")}
      description={t("premium.features.menuScan.summary")}
      onOpen={() => navigation.navigate("MenuScan")}
      testID="eating-out"
    />
  );
}
