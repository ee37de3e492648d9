import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { LifestyleFields } from "../../../components/profile/LifestyleFields";
import { StepScreen } from "../components/StepScreen";
import { draftAtom } from "../draft";
import { useStepNavigation } from "../steps";

export function LifestyleStep(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const [draft, updateDraft] = useAtom(draftAtom);
  return (
    <StepScreen
      title={t("onboarding.lifestyle.title")}
      subtitle={t("onboarding.lifestyle.subtitle")}
      footer={
        <AppButton
          label={t("common.continue")}
          isLarge
          onPress={() => navigation.navigate("Work")}
          testID="lifestyle-continue"
        />
      }
      testID="lifestyle-screen"
    >
      <LifestyleFields
        lifestyle={draft.lifestyle}
        onChange={(lifestyle) => updateDraft({ lifestyle })}
      />
    </StepScreen>
  );
}
