import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isFeatureAvailable } from "../../../atoms/premium";
import { useServices } from "../../../atoms/services";
import { FeatureCard } from "../../../components/FeatureCard";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { PremiumTag } from "../../../components/premium/PremiumTag";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";

export function MenuScanCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremiumFeature = usePremiumGate();
  const isAvailable = isFeatureAvailable(useServices(), "menuScan");
  return (
    <FeatureCard
      {...PREMIUM_FEATURE_STYLES.menuScan}
      title={t("premium.features.menuScan.title")}
      summary={t(
        isAvailable
          ? "premium.features.menuScan.summary"
          : "premium.unavailable.title",
      )}
      tag={isAvailable && <PremiumTag />}
      onPress={() =>
        openPremiumFeature("menuScan", () => navigation.navigate("MenuScan"))
      }
      testID="menu-scan-card"
    />
  );
}
