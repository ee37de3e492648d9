import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { buddyStatusAtom } from "../../../atoms/buddyPairing";
import { isPremiumAtom, restorePurchasesAtom } from "../../../atoms/premium";
import { isBarcodeRequiredAtom } from "../../../atoms/wake";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { PremiumRow } from "../../../components/premium/PremiumRow";

export function PremiumGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const isPremium = useAtomValue(isPremiumAtom);
  const isBarcodeRequired = useAtomValue(isBarcodeRequiredAtom);
  const buddyStatus = useAtomValue(buddyStatusAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const [isRestoring, startRestoring] = useTransition();

  return (
    <ListSection title={t("common.premium")}>
      <ListRow
        icon="star-four-points-outline"
        category="wake"
        title={t("premium.title")}
        description={t(
          isPremium ? "settings.premium.active" : "settings.premium.inactive",
        )}
        onPress={() => navigation.navigate("Paywall")}
        testID="settings-premium"
      />
      <PremiumRow
        feature="barcode"
        title={t("premium.features.barcode.title")}
        description={t(isBarcodeRequired ? "common.on" : "common.off")}
        onOpen={() => navigation.navigate("BarcodeSettings")}
        testID="settings-barcode"
      />
      <ListRow
        {...PREMIUM_FEATURE_STYLES.buddy}
        title={t("premium.features.buddy.title")}
        description={t(`buddy.status.${buddyStatus}`)}
        onPress={() => navigation.navigate("Buddy")}
        testID="settings-buddy"
      />
      <ListRow
        icon="restore"
        title={t("premium.restore.action")}
        trailing={
          isRestoring && (
            <ActivityIndicator aria-label={t("premium.restore.action")} />
          )
        }
        onPress={
          isRestoring
            ? undefined
            : () =>
                startRestoring(async () => {
                  await restorePurchases();
                })
        }
        testID="settings-restore"
      />
    </ListSection>
  );
}
