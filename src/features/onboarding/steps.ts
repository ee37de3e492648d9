import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export const ONBOARDING_STEPS = [
  "Welcome",
  "Body",
  "Lifestyle",
  "Work",
  "Permissions",
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type StepParams = Record<OnboardingStep, undefined>;

export function useStepNavigation(): NativeStackNavigationProp<StepParams> {
  return useNavigation();
}
