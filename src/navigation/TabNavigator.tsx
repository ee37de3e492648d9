import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { FocusScreen } from "../features/focus/screens/FocusScreen";
import { MealsScreen } from "../features/meals/screens/MealsScreen";
import { SleepScreen } from "../features/sleep/screens/SleepScreen";
import { TodayScreen } from "../features/today/screens/TodayScreen";
import type { TabParams } from "../models/routes";
import { MoreScreen } from "./MoreScreen";
import { NavigationBar } from "./NavigationBar";

const Tab = createBottomTabNavigator<TabParams>();

function renderNavigationBar(props: BottomTabBarProps): ReactNode {
  return <NavigationBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={renderNavigationBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Sleep" getComponent={() => SleepScreen} />
      <Tab.Screen name="Meals" getComponent={() => MealsScreen} />
      <Tab.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
