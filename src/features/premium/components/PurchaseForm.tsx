import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import type { StoreProduct } from "../../../models/premium";
import { usePurchase } from "../hooks/usePurchase";
import { PlanOption } from "./PlanOption";

const CALLOUT_BY_STATUS = {
  pending: { severity: "info", icon: "clock-outline" },
  timeout: { severity: "info", icon: "timer-sand" },
  offline: { severity: "warning", icon: "wifi-off" },
  failed: { severity: "error", icon: "store-alert-outline" },
} as const;

export function PurchaseForm({
  products,
}: {
  products: StoreProduct[];
}): ReactNode {
  const { t } = useTranslation();
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const [status, purchaseProduct] = usePurchase();

  return (
    <View style={styles.stack}>
      <View
        role="radiogroup"
        aria-label={t("premium.plans.label")}
        style={styles.stack}
      >
        {products.map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            isSelected={product.productId === selectedProduct.productId}
            onSelect={() => setSelectedProduct(product)}
          />
        ))}
      </View>
      {status !== "idle" && status !== "waiting" && (
        <Callout
          {...CALLOUT_BY_STATUS[status]}
          message={t(`premium.purchase.${status}`)}
          testID="purchase-status"
        />
      )}
      <AppButton
        label={t("premium.subscribe")}
        isLarge
        isLoading={status === "waiting"}
        disabled={status === "pending"}
        onPress={() => purchaseProduct(selectedProduct.productId)}
        testID="subscribe-button"
      />
      <AppText variant="bodySmall" isMuted isCentered>
        {t(`premium.renewal.${selectedProduct.plan}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
});
