import { useAtomValue } from "jotai";
import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useFormatter } from "../../../atoms/i18n";
import { usePlan } from "../../../atoms/plan";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { getPlanItemStyle } from "../../../components/plan/planItemStyle";
import { Fill, Row } from "../../../components/Row";
import { spacing } from "../../../components/theme/tokens";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { LocalDate } from "../../../models/time";
import { rosterAtom, scheduleTextAtom } from "../atoms";
import { getShiftStyle } from "../shiftStyle";
import { DateSheet } from "./DateSheet";

/** A date's summary, which expands to its whole plan. */
export function UpcomingDayCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const roster = useAtomValue(rosterAtom);
  const text = useAtomValue(scheduleTextAtom);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const period = roster.getWakingPeriod(date);
  return (
    <Card isList>
      <ListRow
        {...getShiftStyle(
          roster.inputs.schedule.shifts,
          period.work?.shift ?? null,
        )}
        title={formatDate(date)}
        description={`${text.describeWork(roster, date)} · ${text.describeAlarm(period)}`}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={`upcoming-${date}`}
      />
      {isExpanded && (
        <View style={styles.plan} testID={`upcoming-plan-${date}`}>
          <PlanRows date={date} />
          <AppButton
            label={t("schedule.upcoming.editDay")}
            variant="tonal"
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
            testID={`edit-${date}`}
          />
        </View>
      )}
      {isSheetOpen && (
        <DateSheet date={date} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

function PlanRows({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const items = usePlan(date)?.items ?? [];
  const itemDates = items.map((item) => toLocalDate(item.plannedAt));
  return items.map((item, index) => (
    <Fragment key={item.id}>
      {itemDates[index] !== (itemDates[index - 1] ?? date) && (
        <Row style={styles.item}>
          <AppText variant="labelSmall" isMuted>
            {formatDate(itemDates[index])}
          </AppText>
          <Fill>
            <Divider />
          </Fill>
        </Row>
      )}
      <Row gap="lg" accessible style={styles.item}>
        <CategoryIcon {...getPlanItemStyle(item)} size={32} />
        <Fill>
          <AppText>{getPlanItemTitle(item, t)}</AppText>
        </Fill>
        <AppText variant="labelLarge" isMuted>
          {formatTime(item.plannedAt)}
        </AppText>
      </Row>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  plan: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  item: { padding: spacing.xs },
  button: { marginTop: spacing.sm },
});
