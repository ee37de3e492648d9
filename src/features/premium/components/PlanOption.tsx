import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Fill } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { radius, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { MONTH_COUNT_BY_PLAN } from "../../../domain/subscription/products";
import type { StoreProduct } from "../../../models/premium";

interface PlanOptionProps {
  product: StoreProduct;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
      testID={`plan-${product.plan}`}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? colors.primary : colors.outline}
      />
      <Fill>
        <AppText variant="titleSmall">
          {t(`premium.plans.${product.plan}`)}
        </AppText>
        <AppText variant="bodySmall" isMuted>
          {product.plan === "monthly"
            ? t("premium.plans.cancelAnyTime")
            : t("premium.plans.monthlyPrice", {
                price: formatMonthlyPrice(product),
              })}
        </AppText>
      </Fill>
      <AppText variant="titleMedium" style={styles.price}>
        {product.formattedPrice}
      </AppText>
    </Touchable>
  );
}

function formatMonthlyPrice({
  price,
  plan,
  currencyCode,
}: StoreProduct): string {
  return (price / MONTH_COUNT_BY_PLAN[plan]).toLocaleString("en-US", {
    style: "currency",
    currency: currencyCode,
  });
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  price: { maxWidth: "45%" },
});
