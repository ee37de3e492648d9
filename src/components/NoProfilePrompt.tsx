import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { preferencesAtom } from "../atoms/preferences";
import { EmptyState } from "./EmptyState";

/** Stands in for a screen's content until onboarding has been finished. */
export function NoProfilePrompt(): ReactNode {
  const { t } = useTranslation();
  const setPreferences = useSetAtom(preferencesAtom);
  return (
    <EmptyState
      icon="weather-sunset-up"
      category="wake"
      title={t("common.noProfile.title")}
      message={t("common.noProfile.message")}
      action={{
        label: t("common.noProfile.action"),
        onPress: () =>
          setPreferences((preferences) => ({
            ...preferences,
            isOnboardingClosed: false,
          })),
      }}
      testID="no-profile"
    />
  );
}
