import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { AlarmRouteParams } from "./alarm";
import type { GymRouteParams } from "./gym";
import type { MealsRouteParams } from "./meals";
import type { PrayerRouteParams } from "./prayer";
import type { PremiumRouteParams } from "./premium";
import type { ScheduleRouteParams } from "./schedule";
import type { SettingsRouteParams } from "./settings";
import type { SleepRouteParams } from "./sleep";

export type TabParams = {
  Today: undefined;
  Sleep: undefined;
  Meals: { section: "today" | "menu" | "weight" } | undefined;
  Focus: undefined;
  More: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MenuScan: undefined;
  EquipmentScan: undefined;
  WeeklyReport: undefined;
} & AlarmRouteParams &
  GymRouteParams &
  MealsRouteParams &
  PrayerRouteParams &
  PremiumRouteParams &
  ScheduleRouteParams &
  SettingsRouteParams &
  SleepRouteParams;

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

/** A screen that a feature adds to the root stack. */
export type StackRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    /** Called at the first visit, so that the screen's module is evaluated only then. */
    getComponent: () => ComponentType<RouteProps<Name>>;
    /** Slides up from the bottom. For editors and the paywall. */
    isModal?: boolean;
  };
}[keyof StackParams];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
