import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { SectionHeader } from "../../../components/SectionHeader";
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
  const { formatNumber } = useFormatter();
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
        action={
          <AppButton
            label={t("meals.today.customize")}
            variant="text"
            icon="tune-variant"
            onPress={() => navigation.navigate("MealSettings")}
            style={styles.headerAction}
            testID="meal-settings-button"
          />
        }
      />
      {plan.droppedMeals.map(({ id, slot, reason, kcal }) => (
        <Callout
          key={id}
          severity="warning"
          icon="food-off-outline"
          message={t(`today.dropped.${reason}`, {
            meal: t(`plan.slots.${slot}`),
            kcal: formatNumber(kcal),
          })}
        />
      ))}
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

interface MealGroupProps {
  title: string;
  meals: PlannedMeal[];
  action?: ReactNode;
}

function MealGroup({ meals, ...headerProps }: MealGroupProps): ReactNode {
  if (meals.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <Card isList>
        {meals.map((meal, index) => (
          <Fragment key={`${meal.planDate}-${meal.item.id}`}>
            {index > 0 && <Divider horizontalInset />}
            <MealRow {...meal} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  headerAction: { marginVertical: -spacing.sm, paddingHorizontal: spacing.sm },
});
