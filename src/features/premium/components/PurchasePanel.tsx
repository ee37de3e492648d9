import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { restorePurchasesAtom } from "../../../atoms/premium";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { useAppTheme } from "../../../components/theme/themes";
import { spacing } from "../../../components/theme/tokens";
import { useStoreProducts } from "../hooks/useStoreProducts";
import { FooterLink, LegalLinks } from "./LegalLinks";
import { PurchaseForm } from "./PurchaseForm";

export function PurchasePanel(): ReactNode {
  const { t } = useTranslation();
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    await restorePurchases();
    setIsRestoring(false);
  }

  return (
    <View>
      <Offer />
      <LegalLinks>
        <FooterLink
          label={t("premium.restore.action")}
          isLoading={isRestoring}
          onPress={startRestore}
          testID="restore-button"
        />
      </LegalLinks>
    </View>
  );
}

function Offer(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { products, failure, loadProducts } = useStoreProducts();

  if (products) return <PurchaseForm products={products} />;
  if (!failure) {
    return (
      <Card style={styles.loading} testID="prices-loading">
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <AppText isMuted>{t("premium.prices.loading")}</AppText>
      </Card>
    );
  }
  return (
    <View style={styles.failure}>
      <Callout
        severity={failure === "failed" ? "error" : "warning"}
        icon={failure === "offline" ? "wifi-off" : "store-alert-outline"}
        title={t("premium.prices.errorTitle")}
        message={t(`premium.prices.${failure}`)}
        testID="prices-error"
      />
      <AppButton
        label={t("common.retry")}
        isLarge
        onPress={loadProducts}
        testID="prices-retry"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 200, alignItems: "center", justifyContent: "center" },
  failure: { gap: spacing.md },
});
