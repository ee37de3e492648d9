import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { alreadyUpWakeIdAtom, imminentWakeAtom } from "../../atoms/wake";
import { AppButton } from "../AppButton";

/** Renders only in the two hours before an alarm. */
export function AlreadyUpButton(): ReactNode {
  const { t } = useTranslation();
  const wake = useAtomValue(imminentWakeAtom);
  const setAlreadyUpWakeId = useSetAtom(alreadyUpWakeIdAtom);
  if (!wake) return null;
  return (
    <AppButton
      label={t("alarm.alreadyUp.action")}
      icon="weather-sunset-up"
      variant="tonal"
      onPress={() => setAlreadyUpWakeId(wake.id)}
      testID="already-up"
    />
  );
}
