import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import type { DayPlan } from "../../../models/plan";
import { getItemTiming } from "../timeline";
import { LatenessNotes } from "./LatenessNotes";
import { LatenessSheet } from "./LatenessSheet";
import { TimelineRow } from "./TimelineRow";

export function DayTimeline({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const now = useAtomValue(currentMinuteAtom);
  const [showsPastItems, setShowsPastItems] = useState(false);
  const [isLatenessSheetOpen, setIsLatenessSheetOpen] = useState(false);
  const pastItems = plan.items.filter(
    (item) => getItemTiming(item, now) === "past",
  );
  const doneCount = pastItems.filter((item) => item.isDone).length;
  const shownItems = plan.items.filter(
    (item) => showsPastItems || !pastItems.includes(item),
  );

  return (
    <View>
      <Row wraps gap="xs">
        <AppText variant="titleMedium" role="heading" style={styles.title}>
          {t(plan.work ? "today.yourDay" : "today.yourDayOff")}
        </AppText>
        <AppButton
          label={t("today.late.action")}
          icon="clock-alert-outline"
          variant="tonal"
          onPress={() => setIsLatenessSheetOpen(true)}
          testID="late-button"
        />
      </Row>
      <LatenessNotes plan={plan} />
      {pastItems.length > 0 && (
        <Touchable
          aria-expanded={showsPastItems}
          onPress={() => setShowsPastItems(!showsPastItems)}
          style={styles.pastToggle}
          testID="past-items-toggle"
        >
          <Icon
            name={showsPastItems ? "chevron-up" : "chevron-down"}
            size={20}
          />
          <AppText variant="bodySmall" isMuted style={styles.pastLabel}>
            {t(doneCount > 0 ? "today.earlierWithDone" : "today.earlier", {
              pastCount: pastItems.length,
              doneCount,
            })}
          </AppText>
        </Touchable>
      )}
      {shownItems.map((item, index) => (
        <TimelineRow
          key={item.id}
          item={item}
          date={plan.date}
          timing={getItemTiming(item, now)}
          isFirst={index === 0}
          isLast={index === shownItems.length - 1}
        />
      ))}
      {isLatenessSheetOpen && (
        <LatenessSheet
          plan={plan}
          onClose={() => setIsLatenessSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, paddingStart: spacing.xs },
  pastLabel: { flexShrink: 1 },
  pastToggle: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
