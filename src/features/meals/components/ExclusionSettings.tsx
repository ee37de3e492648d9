import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { mealSettingsAtom } from "../../../atoms/nutrition";
import { Chip } from "../../../components/Chip";
import { ChipGroup } from "../../../components/ChipGroup";
import { ListSection } from "../../../components/ListSection";
import { SwitchRow } from "../../../components/SwitchRow";
import { spacing } from "../../../components/theme/tokens";
import { FOOD_TAGS, type FoodTag, MEAT_TAGS } from "../../../models/nutrition";
import { updateMealSettingsAtom } from "../atoms";

export function ExclusionSettings(): ReactNode {
  const { t } = useTranslation();
  const { excludedTags } = useAtomValue(mealSettingsAtom);
  const updateSettings = useSetAtom(updateMealSettingsAtom);
  const isTagExcluded = (tag: FoodTag): boolean => excludedTags.includes(tag);

  function setTagsExcluded(
    tags: readonly FoodTag[],
    isExcluded: boolean,
  ): void {
    updateSettings({
      excludedTags: FOOD_TAGS.filter((tag) =>
        tags.includes(tag) ? isExcluded : isTagExcluded(tag),
      ),
    });
  }

  return (
    <ListSection title={t("meals.settings.exclusions")}>
      <SwitchRow
        icon="leaf"
        category="prayer"
        title={t("meals.dish.vegetarian")}
        description={t("meals.settings.vegetarianDescription")}
        isOn={MEAT_TAGS.every(isTagExcluded)}
        onChange={(isOn) => setTagsExcluded(MEAT_TAGS, isOn)}
        testID="vegetarian-switch"
      />
      <ChipGroup
        role="group"
        aria-label={t("meals.settings.exclusions")}
        style={styles.chips}
      >
        {FOOD_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`meals.tags.${tag}`)}
            isSelected={isTagExcluded(tag)}
            selectedIcon="cancel"
            onPress={() => setTagsExcluded([tag], !isTagExcluded(tag))}
            testID={`exclude-${tag}`}
          />
        ))}
      </ChipGroup>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
