import { useAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useUpdatePreferences } from "../../../atoms/useUpdatePreferences";
import { AppButton } from "../../../components/AppButton";
import { BodyFields } from "../../../components/profile/BodyFields";
import { useBodyForm } from "../../../components/profile/useBodyForm";
import { StepScreen } from "../components/StepScreen";
import { draftAtom } from "../draft";
import { useStepNavigation } from "../steps";

export function BodyStep(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const updatePreferences = useUpdatePreferences();
  const [{ body }, updateDraft] = useAtom(draftAtom);
  const { control, handleSubmit, subscribe } = useBodyForm(body);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ body: values }),
      }),
    [subscribe, updateDraft],
  );

  return (
    <StepScreen
      title={t("onboarding.body.title")}
      subtitle={t("onboarding.body.subtitle")}
      footer={
        <AppButton
          label={t("common.continue")}
          isLarge
          onPress={handleSubmit(() => navigation.navigate("Lifestyle"))}
          testID="body-continue"
        />
      }
      testID="body-screen"
    >
      <BodyFields control={control} />
      <AppButton
        label={t("onboarding.later")}
        variant="text"
        onPress={() => updatePreferences({ isOnboardingClosed: true })}
        testID="finish-later"
      />
    </StepScreen>
  );
}
