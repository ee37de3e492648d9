import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { profileAtom } from "../../../atoms/profile";
import { Tag } from "../../../components/Tag";
import { classifyBedtime } from "../../../domain/sleep/bedtime";
import { calculateAge, toLocalDate } from "../../../domain/time/localDate";
import type { SleepInterval } from "../../../models/sleep";

const CATEGORY_BY_VERDICT = {
  healthy: "prayer",
  tooShort: "gym",
  long: "wake",
} as const;

export function VerdictTag({ bedAt, wakeAt }: SleepInterval): ReactNode {
  const { t } = useTranslation();
  const profile = useAtomValue(profileAtom);
  if (!profile) return null;
  const verdict = classifyBedtime(
    bedAt,
    wakeAt,
    calculateAge(profile.birthDate, toLocalDate(wakeAt)),
  );
  return (
    <Tag
      label={t(`sleep.verdict.${verdict}`)}
      category={CATEGORY_BY_VERDICT[verdict]}
    />
  );
}
