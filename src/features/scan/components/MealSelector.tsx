import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { getPlanItemStyle } from "../../../components/plan/planItemStyle";
import { RadioRow } from "../../../components/RadioRow";
import { Sheet } from "../../../components/Sheet";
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
        <Sheet
          title={t("scan.dishes.chooseMeal")}
          isList
          onClose={() => setIsSheetOpen(false)}
        >
          {meals.map((meal) => (
            <RadioRow
              key={meal.item.id}
              {...getPlanItemStyle(meal.item)}
              title={getPlanItemTitle(meal.item, t)}
              description={
                meal.item.isDone
                  ? t("scan.dishes.replacesMeal")
                  : formatTime(meal.item.plannedAt)
              }
              isSelected={meal === selectedMeal}
              onSelect={() => {
                onSelect(meal);
                setIsSheetOpen(false);
              }}
              testID={`meal-option-${meal.item.id}`}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
