import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { ListSection } from "../../../components/ListSection";
import { DroppedMealCallouts } from "../../../components/plan/DroppedMealCallouts";
import type { SectionHeaderProps } from "../../../components/SectionHeader";
import { spacing } from "../../../components/theme/tokens";
import { sumServings } from "../../../domain/nutrition/servingTotals";
import type { DayPlan } from "../../../models/plan";
import type { Profile } from "../../../models/profile";
import { currentMealsAtom, type PlannedMeal } from "../atoms";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { MealRow } from "./MealRow";
import { MenuScanRow } from "./MenuScanRow";
import { TargetsCard } from "./TargetsCard";
import { WeightSummaryRow } from "./WeightSummaryRow";

interface TodaySectionProps {
  plan: DayPlan;
  profile: Profile;
}

export function TodaySection({ plan, profile }: TodaySectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const formatUnit = useUnitFormatter();
  const meals = useAtomValue(currentMealsAtom);
  const dateMeals = meals.filter(({ item }) => item.targetDate === plan.date);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TargetsCard
        plan={plan}
        profile={profile}
        eaten={sumServings(
          dateMeals.map(({ item }) => item).filter((item) => item.isDone),
        )}
      />
      <MealGroup
        title={t("meals.today.previousDate")}
        meals={meals.filter(({ item }) => item.targetDate < plan.date)}
      />
      <MealGroup
        title={t("meals.today.title")}
        meals={dateMeals}
        action={{
          label: t("meals.today.customize"),
          icon: "tune-variant",
          onPress: () => navigation.navigate("MealSettings"),
          testID: "meal-settings-button",
        }}
      />
      <DroppedMealCallouts meals={plan.droppedMeals} />
      {plan.proteinShortfallG > 0 && (
        <Callout
          severity="warning"
          icon="information-outline"
          message={t("meals.today.shortfall", {
            protein: formatUnit(plan.proteinShortfallG, "grams"),
          })}
          testID="protein-shortfall"
        />
      )}
      <MealGroup
        title={t("meals.today.nextDate")}
        meals={meals.filter(({ item }) => item.targetDate > plan.date)}
      />
      <Card isList>
        <WeightSummaryRow
          weightKg={profile.weightKg}
          idealWeightKg={plan.targets.idealWeightKg}
        />
        <MenuScanRow />
      </Card>
    </ScrollView>
  );
}

interface MealGroupProps extends SectionHeaderProps {
  meals: PlannedMeal[];
}

function MealGroup({ meals, ...headerProps }: MealGroupProps): ReactNode {
  if (meals.length === 0) return null;
  return (
    <ListSection {...headerProps}>
      {meals.map((meal, index) => (
        <Fragment key={`${meal.planDate}-${meal.item.id}`}>
          {index > 0 && <Divider horizontalInset />}
          <MealRow {...meal} />
        </Fragment>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
