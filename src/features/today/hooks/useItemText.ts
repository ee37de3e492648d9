import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { workoutsAtom } from "../../../atoms/gym";
import { useFormatter } from "../../../atoms/i18n";
import { languageAtom } from "../../../atoms/preferences";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import { formatServing } from "../../../core/i18n/servingText";
import { getWorkoutFocus } from "../../../domain/gym/split";
import { MINUTE_MS } from "../../../domain/time/units";
import type { PlanItem } from "../../../models/plan";

export function useItemText(item: PlanItem): {
  title: string;
  description: string | null;
} {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const language = useAtomValue(languageAtom);
  const workouts = useAtomValue(workoutsAtom);

  function describeItem(): string | null {
    if ("serving" in item) return formatServing(item.serving, t, language);
    if (item.type === "gym") {
      const focus = getWorkoutFocus(workouts, item.workoutId);
      const duration = formatDuration(
        (item.endsAt - item.plannedAt) / MINUTE_MS,
      );
      return focus ? `${t(`gym.focus.${focus}`)} · ${duration}` : duration;
    }
    return "endsAt" in item
      ? t("today.until", { time: formatTime(item.endsAt) })
      : null;
  }

  return { title: getPlanItemTitle(item, t), description: describeItem() };
}
