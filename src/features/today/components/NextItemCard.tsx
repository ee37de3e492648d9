import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { DayDial, type DialSegment } from "../../../components/DayDial";
import { getPlanItemStyle } from "../../../components/plan/planItemStyle";
import { Row } from "../../../components/Row";
import { getSkyPhase, SkyCard } from "../../../components/Sky";
import { SkyHeadline } from "../../../components/SkyHeadline";
import { SkyText } from "../../../components/SkyText";
import { useHasLargeText } from "../../../components/useHasLargeText";
import { useIsCompact } from "../../../components/useIsCompact";
import { getMinuteOfDay, toLocalTime } from "../../../domain/time/localTime";
import { MINUTE_MS } from "../../../domain/time/units";
import type { DayPlan, PlanItem } from "../../../models/plan";
import { useItemText } from "../hooks/useItemText";

export function NextItemCard({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const now = useAtomValue(currentMinuteAtom);
  const nextWake: PlanItem = {
    id: "nextWake",
    type: "wake",
    plannedAt: plan.endsAt,
    isDone: false,
  };
  const item =
    plan.items.find(({ plannedAt, isDone }) => plannedAt >= now && !isDone) ??
    nextWake;
  const { title, description } = useItemText(item);

  const remainingMin = (item.plannedAt - now) / MINUTE_MS;

  return (
    <SkyCard phase={getSkyPhase(now)} testID="next-item">
      <Row style={hasLargeText && styles.stacked}>
        <View accessible style={!hasLargeText && styles.inlineText}>
          <SkyText isMuted>
            {remainingMin < 1
              ? t("today.now")
              : t("today.next", { duration: formatDuration(remainingMin) })}
          </SkyText>
          <SkyHeadline title={title} time={item.plannedAt} />
          {description && (
            <SkyText variant="bodySmall" isMuted>
              {description}
            </SkyText>
          )}
        </View>
        <DayDial
          segments={listDialSegments(plan)}
          markerMinuteOfDay={getMinuteOfDay(toLocalTime(now))}
          size={isCompact ? 92 : 108}
          summary={t("today.dial", {
            time: formatTime(now),
            bedtime: formatTime(plan.sleep.bedAt),
            wakeTime: formatTime(plan.sleep.wakeAt),
          })}
        >
          <SkyText
            variant={isCompact ? "labelSmall" : "labelLarge"}

            maxFontSizeMultiplier={1}
          >
            {formatTime(now)}
          </SkyText>
        </DayDial>
      </Row>
    </SkyCard>
  );
}

/** Sleep, work and workouts are arcs. The meals outside them are dots. */
function listDialSegments({ items }: DayPlan): DialSegment[] {
  const intervals = items
    .filter((item) => "endsAt" in item)
    .filter((item) => item.type !== "rest");
  const meals = items.filter(
    (item) =>
      "serving" in item &&
      !intervals.some(
        ({ plannedAt, endsAt }) =>
          item.plannedAt >= plannedAt && item.plannedAt <= endsAt,
      ),
  );
  return [...intervals, ...meals].map((item) => ({
    category: getPlanItemStyle(item).category,
    startMinuteOfDay: getMinuteOfDay(toLocalTime(item.plannedAt)),
    durationMin:
      "endsAt" in item ? (item.endsAt - item.plannedAt) / MINUTE_MS : 0,
  }));
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  inlineText: { flex: 1 },
});
