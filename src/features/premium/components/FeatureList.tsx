import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isFeatureAvailable } from "../../../atoms/premium";
import { useServices } from "../../../atoms/services";
import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { Fill, Row } from "../../../components/Row";
import { spacing } from "../../../components/theme/tokens";
import { PREMIUM_FEATURES, type PremiumFeature } from "../../../models/premium";

/** The features that this build can deliver, starting with the one that the user chose. */
export function FeatureList({
  firstFeature,
}: {
  firstFeature?: PremiumFeature;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isIos = services.system.getPlatform() === "ios";
  const features = [
    ...PREMIUM_FEATURES.filter((feature) => feature === firstFeature),
    ...PREMIUM_FEATURES.filter((feature) => feature !== firstFeature),
  ].filter((feature) => isFeatureAvailable(services, feature));

  return (
    <View style={styles.list}>
      {features.map((feature) => (
        <Row key={feature} testID={`paywall-feature-${feature}`}>
          <CategoryIcon {...PREMIUM_FEATURE_STYLES[feature]} />
          <Fill>
            <AppText variant="titleSmall">
              {t(`premium.features.${feature}.title`)}
            </AppText>
            <AppText variant="bodySmall" isMuted>
              {feature === "buddy" && isIos
                ? t("premium.features.buddy.iosSummary")
                : t(`premium.features.${feature}.summary`)}
            </AppText>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: 10,
    paddingHorizontal: spacing.xs,
  },
});
