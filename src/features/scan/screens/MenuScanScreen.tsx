import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { languageAtom } from "../../../atoms/preferences";
import { useServices } from "../../../atoms/services";
import { EmptyState } from "../../../components/EmptyState";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { PremiumContent } from "../../../components/premium/PremiumContent";
import { PREMIUM_FEATURE_STYLES } from "../../../components/premium/premiumFeatureStyle";
import { Screen } from "../../../components/Screen";
import { replaceableMealsAtom } from "../atoms";
import { CaptureScreen } from "../components/CaptureScreen";
import { MenuFindings } from "../components/MenuFindings";
import { usePhotoScan } from "../hooks/usePhotoScan";

export function MenuScanScreen(): ReactNode {
  return (
    <PremiumContent feature="menuScan">
      <MenuScan />
    </PremiumContent>
  );
}

function MenuScan(): ReactNode {
  const { t } = useTranslation();
  const { vision } = useServices();
  const language = useAtomValue(languageAtom);
  const replaceableMeals = useAtomValue(replaceableMealsAtom);
  const scan = usePhotoScan(1, (photo, signal) =>
    vision.analyzeMenu(photo, language, signal),
  );

  if (!replaceableMeals?.meals.length) {
    return (
      <Screen
        title={t("premium.features.menuScan.title")}
        testID="menu-scan-screen"
      >
        {replaceableMeals ? (
          <EmptyState
            {...PREMIUM_FEATURE_STYLES.menuScan}
            title={t("scan.menuScan.noMeals")}
            message={t("scan.menuScan.noMealsHint")}
          />
        ) : (
          <NoProfilePrompt />
        )}
      </Screen>
    );
  }
  if (scan.state.status !== "done")
    return (
      <CaptureScreen feature="menuScan" scan={scan} testID="menu-scan-screen" />
    );
  return (
    <MenuFindings
      dishes={scan.state.result.findings}
      initialMeals={replaceableMeals}
      onScanAgain={scan.resetScan}
    />
  );
}
