import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { mealSettingsAtom } from "../../../atoms/nutrition";
import { languageAtom } from "../../../atoms/preferences";
import { AppText } from "../../../components/AppText";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { RadioRow } from "../../../components/RadioRow";
import { Row } from "../../../components/Row";
import { SearchField } from "../../../components/SearchField";
import { spacing } from "../../../components/theme/tokens";
import { createDishSearch } from "../../../domain/nutrition/searchDishes";
import type { Dish } from "../../../models/nutrition";
import { getDishIcon } from "../dishIcon";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { CardSegment } from "./CardSegment";

interface DishListProps {
  /** Must be memoized: the search index is built from it. */
  dishes: Dish[];
  filters?: ReactNode;
  /** When defined, the rows are radio buttons. */
  selectedDishId?: string | null;
  onSelect: (dish: Dish) => void;
}

/** A searchable list of dishes. */
export function DishList({
  dishes,
  filters,
  selectedDishId,
  onSelect,
}: DishListProps): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const { excludedTags } = useAtomValue(mealSettingsAtom);
  const formatUnit = useUnitFormatter();
  const listRef = useRef<FlashListRef<Dish>>(null);
  const [query, setQuery] = useState("");
  const searchDishes = useMemo(
    () => createDishSearch(dishes, language),
    [dishes, language],
  );
  const matches = useMemo(() => searchDishes(query), [query, searchDishes]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [matches]);

  function renderDish({
    item: dish,
    index,
  }: ListRenderItemInfo<Dish>): ReactElement {
    const content = {
      icon: getDishIcon(dish),
      category: "meal" as const,
      title: dish.names[language],
      description: t("meals.dish.per100g", {
        kcal: formatUnit(dish.kcalPer100g, "kcal"),
        protein: formatUnit(dish.proteinPer100g, "grams"),
      }),
      testID: `dish-row-${dish.id}`,
    };
    return (
      <CardSegment index={index} rowCount={matches.length}>
        {selectedDishId === undefined ? (
          <ListRow {...content} onPress={() => onSelect(dish)} />
        ) : (
          <RadioRow
            {...content}
            isSelected={dish.id === selectedDishId}
            onSelect={() => onSelect(dish)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("meals.menu.search")}
          query={query}
          onChange={setQuery}
          testID="dish-search"
        />
      </View>
      {filters}
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={(dish) => dish.id}
        renderItem={renderDish}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          matches.length > 0 ? (
            <Row wraps style={styles.caption}>
              <AppText variant="labelMedium" isMuted aria-live="polite">
                {t("meals.menu.count", { count: matches.length })}
              </AppText>
              <AppText variant="bodySmall" isMuted>
                {t("meals.menu.per100g")}
              </AppText>
            </Row>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            category="meal"
            title={t("meals.menu.emptyTitle")}
            message={t("meals.menu.emptyMessage")}
            action={{
              label: t("common.clearSearch"),
              onPress: () => setQuery(""),
            }}
            testID="no-dishes"
          />
        }
        ListFooterComponent={
          excludedTags.length > 0 ? (
            <AppText
              variant="bodySmall"
              isMuted
              isCentered
              style={styles.caption}
            >
              {t("meals.menu.hidden")}
            </AppText>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  caption: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
