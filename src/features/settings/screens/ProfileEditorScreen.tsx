import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { EditorScreen } from "../../../components/EditorScreen";
import { BodyFields } from "../../../components/profile/BodyFields";
import { LifestyleFields } from "../../../components/profile/LifestyleFields";
import { useBodyForm } from "../../../components/profile/useBodyForm";
import { SectionHeader } from "../../../components/SectionHeader";
import { saveProfile } from "../../../core/database/repositories/profileRepository";
import { recordWeight } from "../../../core/database/repositories/weightRepository";
import { type BodyDetails, toBodyForm } from "../../../domain/profile/bodyForm";
import type { RouteProps } from "../../../models/routes";

export function ProfileEditorScreen({
  route,
}: RouteProps<"ProfileEditor">): ReactNode {
  const { profile } = route.params;
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const currentDate = useAtomValue(currentDateAtom);
  const { control, handleSubmit, formState } = useBodyForm(toBodyForm(profile));
  const [lifestyle, setLifestyle] = useState({
    activity: profile.activity,
    goal: profile.goal,
  });

  function saveChanges(body: BodyDetails): boolean {
    return writeDatabase((database) => {
      saveProfile(database, { ...body, ...lifestyle });
      if (body.weightKg !== profile.weightKg)
        recordWeight(database, currentDate, body.weightKg);
    });
  }

  return (
    <EditorScreen
      title={t("profile.title")}
      hasChanges={
        formState.isDirty ||
        lifestyle.activity !== profile.activity ||
        lifestyle.goal !== profile.goal
      }
      onSave={(close) => handleSubmit((body) => saveChanges(body) && close())()}
      testID="profile-editor-screen"
    >
      <BodyFields control={control} />
      <SectionHeader title={t("profile.activity.label")} />
      <LifestyleFields lifestyle={lifestyle} onChange={setLifestyle} />
    </EditorScreen>
  );
}
