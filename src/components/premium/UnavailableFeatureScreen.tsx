import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PremiumFeature } from "../../models/premium";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { PREMIUM_FEATURE_STYLES } from "./premiumFeatureStyle";

/** For a feature whose endpoint this build lacks. */
export function UnavailableFeatureScreen({
  feature,
}: {
  feature: PremiumFeature;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`premium.features.${feature}.title`)}
      testID="premium-unavailable-screen"
    >
      <EmptyState
        {...PREMIUM_FEATURE_STYLES[feature]}
        title={t("premium.unavailable.title")}
        message={t("premium.unavailable.message")}
      />
    </Screen>
  );
}
