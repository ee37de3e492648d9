import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Card } from "../../../components/Card";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { getPlanItemStyle } from "../../../components/plan/planItemStyle";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import type { BudgetedMeal } from "../../../domain/scan/mealBudget";

interface MealSelectorProps {
  meals: BudgetedMeal[];
  selectedMeal: BudgetedMeal;
  onSelect: (meal: BudgetedMeal) => void;
}

export function MealSelector({
  meals,
  selectedMeal,
  onSelect,
}: MealSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { item, budget } = selectedMeal;
  return (
    <Card isList>
      <ListRow
        {...getPlanItemStyle(item)}
        title={getPlanItemTitle(item, t)}
        description={
          budget.kcal > 0
            ? t("scan.dishes.budget", {
                kcal: formatNumber(budget.kcal),
                protein: budget.proteinG,
              })
            : t("scan.dishes.noBudget")
        }
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsSheetOpen(true)}
        testID="meal-selector"
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t("scan.dishes.chooseMeal")}
          options={meals.map((meal) => ({
            ...getPlanItemStyle(meal.item),
            value: meal,
            title: getPlanItemTitle(meal.item, t),
            description: meal.item.isDone
              ? t("scan.dishes.replacesMeal")
              : formatTime(meal.item.plannedAt),
            testID: `meal-option-${meal.item.id}`,
          }))}
          value={selectedMeal}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
