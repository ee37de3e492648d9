import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtom, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";

import { draftAtom, loadDraftAtom } from "../draft";
import type { StepParams } from "../steps";
import { useBuddyLaunch } from "../useBuddyLaunch";
import { BodyStep } from "./BodyStep";
import { LifestyleStep } from "./LifestyleStep";
import { PermissionsStep } from "./PermissionsStep";
import { WelcomeStep } from "./WelcomeStep";
import { WorkStep } from "./WorkStep";

const Stack = createNativeStackNavigator<StepParams>();

export function OnboardingScreen(): ReactNode {
  const [{ step }, updateDraft] = useAtom(draftAtom);
  const loadDraft = useSetAtom(loadDraftAtom);
  const [isLoaded, setIsLoaded] = useState(false);
  useBuddyLaunch();

  useEffect(() => {
    loadDraft().then(() => setIsLoaded(true));
  }, [loadDraft]);

  if (!isLoaded) return null;
  return (
    <Stack.Navigator
      initialRouteName={step}
      screenOptions={{ headerShown: false, animationTypeForReplace: "pop" }}
      screenListeners={({ route }) => ({
        focus: () => route.name !== step && updateDraft({ step: route.name }),
      })}
    >
      <Stack.Screen name="Welcome" getComponent={() => WelcomeStep} />
      <Stack.Screen name="Body" getComponent={() => BodyStep} />
      <Stack.Screen name="Lifestyle" getComponent={() => LifestyleStep} />
      <Stack.Screen name="Work" getComponent={() => WorkStep} />
      <Stack.Screen name="Permissions" getComponent={() => PermissionsStep} />
    </Stack.Navigator>
  );
}
