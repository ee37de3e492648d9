import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";

/** For a link, such as an old reminder, to a meal that the plan no longer has. */
export function MissingMealScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMeals = (): void =>
    navigation.navigate(
      "Tabs",
      { screen: "Meals", params: { section: "today" } },
      { pop: true },
    );
  return (
    <Screen title={t("common.tabs.Meals")} testID="missing-meal-screen">
      <EmptyState
        icon="silverware-clean"
        category="meal"
        title={t("meals.detail.missingTitle")}
        action={{ label: t("meals.detail.missingAction"), onPress: openMeals }}
        testID="missing-meal"
      />
    </Screen>
  );
}
