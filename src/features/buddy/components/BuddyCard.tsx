import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { syncBuddyAtom } from "../../../atoms/buddy";
import { buddyStatusAtom } from "../../../atoms/buddyPairing";
import { FeatureCard } from "../../../components/FeatureCard";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { PremiumTag } from "../../../components/premium/PremiumTag";

/** Not gated, because being someone's buddy is free. */
export function BuddyCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAtomValue(buddyStatusAtom);
  const syncBuddy = useSetAtom(syncBuddyAtom);

  useFocusEffect(
    useCallback(() => {
      syncBuddy("display");
    }, [syncBuddy]),
  );

  return (
    <FeatureCard
      {...PREMIUM_FEATURE_STYLES.buddy}
      title={t("premium.features.buddy.title")}
      summary={t(`buddy.status.${status}`)}
      tag={status !== "unavailable" && status !== "buddy" && <PremiumTag />}
      isWide
      onPress={() => navigation.navigate("Buddy")}
      testID="buddy-card"
    />
  );
}
