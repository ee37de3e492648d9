import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { DoneToggle } from "../../../components/DoneToggle";
import { getPlanItemStyle } from "../../../components/plan/planItemStyle";
import { Fill, Row } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { useAppTheme } from "../../../components/theme/themes";
import { spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useHasLargeText } from "../../../components/useHasLargeText";
import { setItemDone } from "../../../core/database/repositories/planRepository";
import type { PlanItem } from "../../../models/plan";
import type { LocalDate } from "../../../models/time";
import { useItemText } from "../hooks/useItemText";
import { useOpenItem } from "../hooks/useOpenItem";
import type { ItemTiming } from "../timeline";

interface TimelineRowProps {
  item: PlanItem;
  date: LocalDate;
  timing: ItemTiming;
  isFirst: boolean;
  isLast: boolean;
}

/** Memoized, so that the minute's tick renders only the rows whose timing changes. */
export const TimelineRow = memo(function TimelineRowContent({
  item,
  date,
  timing,
  isFirst,
  isLast,
}: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const writeDatabase = useWriteDatabase();
  const openItem = useOpenItem(item, date);
  const { title, description } = useItemText(item);
  const { digits, period } = useFormatter().splitTime(item.plannedAt);
  const { icon, category } = getPlanItemStyle(item);
  const hasLargeText = useHasLargeText();
  const maxTimeScale = hasLargeText ? 1.7 : 1.2;
  const lineColor = { backgroundColor: colors.outlineVariant };

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        onPress={openItem}
        style={styles.details}
        testID={`item-${item.id}`}
      >
        <View style={hasLargeText ? styles.largeTime : styles.time}>
          <AppText
            variant="labelMedium"
            isMuted
            isCentered
            maxFontSizeMultiplier={maxTimeScale}
          >
            {digits}
          </AppText>
          {period && (
            <AppText
              variant="bodySmall"
              isMuted
              isCentered
              maxFontSizeMultiplier={maxTimeScale}
            >
              {period}
            </AppText>
          )}
        </View>
        {!hasLargeText && (
          <View style={styles.marker}>
            <Fill style={[styles.line, !isFirst && lineColor]} />
            <CategoryIcon icon={icon} category={category} />
            <Fill style={[styles.line, !isLast && lineColor]} />
          </View>
        )}
        <Fill style={styles.text}>
          <Row wraps gap="sm">
            <AppText
              variant="titleSmall"
              isMuted={item.isDone || timing === "past"}
              style={styles.title}
            >
              {title}
            </AppText>
            {timing === "current" && !item.isDone && (
              <Tag label={t("today.now")} category={category} />
            )}
          </Row>
          {description && (
            <AppText variant="bodySmall" isMuted>
              {description}
            </AppText>
          )}
        </Fill>
      </Touchable>
      <DoneToggle
        title={title}
        isDone={item.isDone}
        onChange={(isDone) =>
          writeDatabase((database) => setItemDone(database, date, item, isDone))
        }
        testID={`done-${item.id}`}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginEnd: -spacing.xs },
  details: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  time: { width: 44 },
  largeTime: { width: 64 },
  marker: { alignSelf: "stretch", alignItems: "center" },
  line: { width: 2 },
  text: { paddingVertical: 6 },
  title: { flexShrink: 1 },
});
