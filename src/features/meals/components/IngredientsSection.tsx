import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Footnote } from "../../../components/Footnote";
import { SectionHeader } from "../../../components/SectionHeader";
import type { DishAmount } from "../../../domain/nutrition/portions";
import { IngredientsCard } from "./IngredientsCard";

export function IngredientsSection({
  amounts,
}: {
  amounts: DishAmount[];
}): ReactNode {
  const { t } = useTranslation();
  if (amounts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("meals.dish.ingredients")} />
      {amounts.map((amount) => (
        <IngredientsCard key={amount.dish.id} {...amount} />
      ))}
      <Footnote>{t("meals.dish.seasoning")}</Footnote>
    </>
  );
}
