import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { type ComponentType, type ReactNode, useMemo, useState } from "react";

import { preferencesAtom } from "../atoms/preferences";
import { useAppTheme } from "../components/theme/themes";
import { ALARM_ROUTES } from "../features/alarm/routes";
import { BUDDY_ROUTES } from "../features/buddy/routes";
import { DATA_ROUTES } from "../features/data/routes";
import { GYM_ROUTES } from "../features/gym/routes";
import { MEALS_ROUTES } from "../features/meals/routes";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { PRAYER_ROUTES } from "../features/prayer/routes";
import { PREMIUM_ROUTES } from "../features/premium/routes";
import { REMINDERS_ROUTES } from "../features/reminders/routes";
import { REPORT_ROUTES } from "../features/report/routes";
import { SCAN_ROUTES } from "../features/scan/routes";
import { SCHEDULE_ROUTES } from "../features/schedule/routes";
import { SETTINGS_ROUTES } from "../features/settings/routes";
import { SLEEP_ROUTES } from "../features/sleep/routes";
import type { StackParams } from "../models/routes";
import { navigationRef } from "./navigationRef";
import { TabNavigator } from "./TabNavigator";
import { useNotificationRouting } from "./useNotificationRouting";

const Stack = createNativeStackNavigator<StackParams>();

const FEATURE_ROUTES = [
  ...ALARM_ROUTES,
  ...BUDDY_ROUTES,
  ...DATA_ROUTES,
  ...REMINDERS_ROUTES,
  ...GYM_ROUTES,
  ...MEALS_ROUTES,
  ...PRAYER_ROUTES,
  ...PREMIUM_ROUTES,
  ...REPORT_ROUTES,
  ...SCAN_ROUTES,
  ...SCHEDULE_ROUTES,
  ...SETTINGS_ROUTES,
  ...SLEEP_ROUTES,
];

// Not presentation: "modal". iOS would draw that above the waking sequence.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactNode {
  const { isOnboardingClosed } = useAtomValue(preferencesAtom);
  const navigationTheme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingClosed ? (
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
        )}
        <Stack.Group navigationKey={isOnboardingClosed ? "main" : "onboarding"}>
          {FEATURE_ROUTES.map(({ name, getComponent, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent as () => ComponentType}
              options={isModal ? MODAL_OPTIONS : undefined}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [dark, colors],
  );
}
