import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import type { ScanFeature } from "../../../models/scan";

const VIEWFINDER_PATH =
  "M2 26V16A14 14 0 0 1 16 2h10M74 2h10a14 14 0 0 1 14 14v10M98 74v10a14 14 0 0 1-14 14H74M26 98H16A14 14 0 0 1 2 84V74";

interface ScanIntroProps {
  feature: ScanFeature;
  maxPhotoCount: number;
}

export function ScanIntro({
  feature,
  maxPhotoCount,
}: ScanIntroProps): ReactNode {
  const { t } = useTranslation();
  const size = useIsCompact() ? 80 : 128;
  return (
    <>
      <SkyCard phase="day" style={styles.hero}>
        <View
          style={[styles.viewfinder, { width: size, height: size }]}
          aria-hidden
        >
          <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Path
              d={VIEWFINDER_PATH}
              fill="none"
              stroke={skyColors.accent}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <Icon
            name={PREMIUM_FEATURE_STYLES[feature].icon}
            size={size / 2}
            color={skyColors.text}
          />
        </View>
        <SkyText variant="titleLarge" isCentered>
          {t(`scan.${feature}.headline`)}
        </SkyText>
        <SkyText isMuted isCentered>
          {t(`scan.${feature}.introduction`, { maxPhotoCount })}
        </SkyText>
      </SkyCard>
      <Card isList>
        <ListRow
          icon="lightbulb-on-outline"
          category="wake"
          title={t(`scan.${feature}.tipTitle`)}
          description={t(`scan.${feature}.tip`)}
        />
        <ListRow
          icon="shield-check-outline"
          title={t("scan.privacy.title")}
          description={t("scan.privacy.message")}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  viewfinder: {
    alignItems: "center",
    justifyContent: "center",
    marginVertical: spacing.md,
  },
});
