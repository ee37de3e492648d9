import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isFeatureAvailable, isPremiumAtom } from "../../atoms/premium";
import { useServices } from "../../atoms/services";
import type { PremiumFeature } from "../../models/premium";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { PREMIUM_FEATURE_STYLES } from "./premiumFeatureStyle";
import { UnavailableFeatureScreen } from "./UnavailableFeatureScreen";

interface PremiumContentProps {
  feature: PremiumFeature;
  /** The feature's whole screen. */
  children: ReactNode;
}

/** Replaces a premium screen with its locked or unavailable state. */
export function PremiumContent({
  feature,
  children,
}: PremiumContentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAvailable = isFeatureAvailable(useServices(), feature);
  const isPremium = useAtomValue(isPremiumAtom);
  if (!isAvailable) return <UnavailableFeatureScreen feature={feature} />;
  if (isPremium) return children;
  return (
    <Screen
      title={t(`premium.features.${feature}.title`)}
      testID="premium-locked-screen"
    >
      <EmptyState
        {...PREMIUM_FEATURE_STYLES[feature]}
        title={t(`premium.features.${feature}.summary`)}
        message={t("premium.locked.message")}
        action={{
          label: t("premium.locked.action"),
          onPress: () => navigation.navigate("Paywall", { feature }),
        }}
        testID="premium-locked"
      />
    </Screen>
  );
}
