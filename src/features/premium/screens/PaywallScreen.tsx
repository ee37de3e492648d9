import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isPremiumAtom, subscriptionAtom } from "../../../atoms/premium";
import { IconAction } from "../../../components/IconAction";
import { NoticeBar } from "../../../components/NoticeBar";
import { Fill } from "../../../components/Row";
import { Sky } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { useAppTheme } from "../../../components/theme/themes";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import type { RouteProps } from "../../../models/routes";
import { FeatureList } from "../components/FeatureList";
import { PurchasePanel } from "../components/PurchasePanel";
import { SubscriptionPanel } from "../components/SubscriptionPanel";
import { useReturnToFeature } from "../hooks/useReturnToFeature";

/** The header does not scroll, so its text must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

export function PaywallScreen({
  navigation,
  route,
}: RouteProps<"Paywall">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const isPremium = useAtomValue(isPremiumAtom);
  const subscription = useAtomValue(subscriptionAtom);
  const feature = route.params?.feature;
  useReturnToFeature(isPremium && feature !== undefined);

  return (
    <Fill
      style={{
        backgroundColor: colors.background,
        paddingBottom: insets.bottom,
      }}
      testID="paywall-screen"
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <Sky phase="dawn" style={[styles.header, { paddingTop: insets.top }]}>
        <IconAction
          icon="close"
          label={t("common.close")}
          color={skyColors.text}
          onPress={() => navigation.goBack()}
          testID="close-button"
        />
        <View style={styles.heading}>
          <SkyText
            variant={isCompact ? "headlineSmall" : "headlineLarge"}

            role="heading"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t("premium.title")}
          </SkyText>
          <SkyText
            variant={isCompact ? "bodyMedium" : "titleSmall"}
            isMuted
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(isPremium ? "premium.subscribed.tagline" : "premium.tagline")}
          </SkyText>
        </View>
      </Sky>
      <Fill>
        <ScrollView contentContainerStyle={styles.content}>
          <FeatureList firstFeature={feature} />
          {isPremium && subscription ? (
            <SubscriptionPanel subscription={subscription} />
          ) : (
            <PurchasePanel />
          )}
        </ScrollView>
        {isFocused && <NoticeBar />}
      </Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingBottom: 20 },
  heading: { paddingHorizontal: spacing.md },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 0,
  },
});
