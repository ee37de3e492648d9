import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../components/Row";
import { Screen } from "../components/Screen";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("common.tabs.More")} testID="more-screen">
      <Row wraps />
    </Screen>
  );
}
