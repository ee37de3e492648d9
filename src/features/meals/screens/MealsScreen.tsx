import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { currentPlanAtom } from "../../../atoms/plan";
import { profileAtom } from "../../../atoms/profile";
import { AppButton } from "../../../components/AppButton";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { spacing } from "../../../components/theme/tokens";
import type { TabParams } from "../../../models/routes";
import { MenuSection } from "../components/MenuSection";
import { TodaySection } from "../components/TodaySection";
import { WeightSection } from "../components/WeightSection";

const SECTIONS = ["today", "menu", "weight"] as const;

export function MealsScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParams, "Meals">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAtomValue(profileAtom);
  const plan = useAtomValue(currentPlanAtom);
  const section = route.params?.section ?? "today";

  function renderSection(): ReactNode {
    if (section === "menu") return <MenuSection />;
    if (!profile || !plan) {
      return (
        <ScrollView contentContainerStyle={styles.prompt}>
          <NoProfilePrompt />
        </ScrollView>
      );
    }
    return section === "today" ? (
      <TodaySection plan={plan} profile={profile} />
    ) : (
      <WeightSection
        weightKg={profile.weightKg}
        idealWeightKg={plan.targets.idealWeightKg}
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.Meals")}
      scrolls={false}
      footer={
        section === "weight" &&
        profile && (
          <AppButton
            label={t("meals.weight.add")}
            icon="plus"
            onPress={() => navigation.navigate("WeightEditor")}
            testID="add-weight"
          />
        )
      }
      testID="meals-screen"
    >
      <View style={styles.sections}>
        <SegmentedControl
          label={t("common.tabs.Meals")}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`meals.sections.${value}`),
          }))}
          value={section}
          onChange={(value) => tabNavigation.setParams({ section: value })}
          testID="meals-section"
        />
      </View>
      {renderSection()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, paddingHorizontal: spacing.lg },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
