import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "../../../components/Chip";
import { spacing } from "../../../components/theme/tokens";
import {
  DISHES,
  isDishAllowed,
  MAIN_DISHES,
  SIDE_DISHES,
} from "../../../domain/nutrition/menu";
import { type Dish, FOOD_SLOTS } from "../../../models/nutrition";
import { dietAtom } from "../atoms";
import { DishList } from "./DishList";

const FILTERS = ["all", ...FOOD_SLOTS, "sides"] as const;
type Filter = (typeof FILTERS)[number];

export function MenuSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diet = useAtomValue(dietAtom);
  const [selectedFilter, setSelectedFilter] = useState<Filter>("all");
  const dishes = useMemo(
    () =>
      listDishes(selectedFilter).filter((dish) => isDishAllowed(dish, diet)),
    [diet, selectedFilter],
  );

  return (
    <DishList
      dishes={dishes}
      onSelect={(dish) =>
        navigation.navigate("DishDetail", { dishId: dish.id })
      }
      filters={
        <View role="radiogroup" aria-label={t("meals.menu.filter")}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filters}
          >
            {FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={
                  filter === "all" || filter === "sides"
                    ? t(`meals.menu.${filter}`)
                    : t(`plan.slots.${filter}`)
                }
                isSelected={filter === selectedFilter}
                onPress={() => setSelectedFilter(filter)}
                testID={`menu-filter-${filter}`}
              />
            ))}
          </ScrollView>
        </View>
      }
    />
  );
}

function listDishes(filter: Filter): Dish[] {
  if (filter === "all") return DISHES;
  if (filter === "sides") return SIDE_DISHES;
  return MAIN_DISHES.filter((dish) => dish.slots.includes(filter));
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
