import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";

export function SleepScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("common.tabs.Sleep")} testID="sleep-screen">
      <NoProfilePrompt />
    </Screen>
  );
}
