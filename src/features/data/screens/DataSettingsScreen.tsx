import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { preferencesAtom } from "../../../atoms/preferences";
import { Callout } from "../../../components/Callout";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { DeleteCard } from "../components/DeleteCard";
import { ExportCard } from "../components/ExportCard";
import { ImportCard } from "../components/ImportCard";

/** Opened from the welcome screen, it offers only the import. */
export function DataSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOnboardingClosed } = useAtomValue(preferencesAtom);
  const mode = isOnboardingClosed ? "settings" : "newPhone";
  const introduction = {
    title: t(`data.${mode}.heading`),
    message: t(`data.${mode}.message`),
  };
  return (
    <Screen title={t(`data.${mode}.title`)} testID="data-screen">
      {isOnboardingClosed ? (
        <Callout severity="info" icon="cellphone-lock" {...introduction} />
      ) : (
        <EmptyState icon="cellphone-arrow-down" {...introduction} />
      )}
      {isOnboardingClosed && <ExportCard />}
      <ImportCard />
      {isOnboardingClosed && <DeleteCard />}
    </Screen>
  );
}
