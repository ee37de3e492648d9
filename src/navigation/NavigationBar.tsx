import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomNavigation } from "react-native-paper";

import { Icon, type IconName } from "../components/Icon";
import type { TabParams } from "../models/routes";

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Today: "calendar-today",
  Sleep: "power-sleep",
  Meals: "silverware-fork-knife",
  Focus: "timer-outline",
  More: "view-grid-outline",
};

export function NavigationBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const getLabel = ({ route }: { route: { name: string } }): string =>
    t(`common.tabs.${route.name as TabName}`);
  return (
    <BottomNavigation.Bar
      navigationState={state}
      activeIndicatorStyle={styles.indicator}
      safeAreaInsets={insets}
      labelMaxFontSizeMultiplier={1.2}
      onTabPress={({ route }) => navigation.navigate(route.name)}
      renderIcon={({ route, color }) => (
        <Icon name={TAB_ICONS[route.name as TabName]} color={color} />
      )}
      getLabelText={getLabel}
      getAccessibilityLabel={getLabel}
      getTestID={({ route }) => `tab-${route.name.toLowerCase()}`}
    />
  );
}

const styles = StyleSheet.create({
  // The default of 64 touches the edge of a 320 dp screen.
  indicator: { width: 56 },
});
