import { atom } from "jotai";

import { servicesAtom } from "../../atoms/services";
import { logError } from "../../core/logError";
import { type BodyForm, EMPTY_BODY_FORM } from "../../domain/profile/bodyForm";
import type { Lifestyle } from "../../models/profile";
import type { OnboardingStep } from "./steps";
import { createDefaultWorkWeek, type WorkWeek } from "./workWeek";

const DRAFT_KEY = "onboardingDraft";

/** Stored after every change, so that onboarding resumes after an interruption. */
interface OnboardingDraft {
  step: OnboardingStep;
  body: BodyForm;
  lifestyle: Lifestyle;
  workWeek: WorkWeek;
}

const enteredFieldsAtom = atom<Partial<OnboardingDraft>>({});

export const draftAtom = atom(
  (get): OnboardingDraft => ({
    step: "Welcome",
    body: EMPTY_BODY_FORM,
    lifestyle: { activity: 1.375, goal: "keep" },
    workWeek: createDefaultWorkWeek(
      get(servicesAtom).system.getLocale().countryCode,
    ),
    ...get(enteredFieldsAtom),
  }),
  (get, set, changes: Partial<OnboardingDraft>) => {
    const fields = { ...get(enteredFieldsAtom), ...changes };
    set(enteredFieldsAtom, fields);
    get(servicesAtom)
      .keyValueStore.setItem(DRAFT_KEY, JSON.stringify(fields))
      .catch((error) => logError("Storing the onboarding draft", error));
  },
);

export const loadDraftAtom = atom(null, async (get, set) => {
  try {
    const json = await get(servicesAtom).keyValueStore.getItem(DRAFT_KEY);
    set(enteredFieldsAtom, JSON.parse(json ?? "{}"));
  } catch (error) {
    logError("Loading the onboarding draft", error);
  }
});

export const deleteDraftAtom = atom(null, (get) =>
  get(servicesAtom).keyValueStore.removeItem(DRAFT_KEY),
);
