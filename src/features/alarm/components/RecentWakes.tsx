import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { createQueryAtom } from "../../../atoms/database";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { Fill, Row } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { type Category, spacing } from "../../../components/theme/tokens";
import { listRecentWakeRecords } from "../../../core/database/repositories/wakeRepository";
import {
  getWakeResult,
  type WakeResult,
} from "../../../domain/wake/wakeResult";
import type { WakeRecord } from "../../../models/wake";

const MAX_RECORD_COUNT = 10;

const CATEGORY_BY_RESULT: Record<WakeResult, Category> = {
  inProgress: "work",
  early: "prayer",
  onTime: "prayer",
  late: "wake",
  missed: "gym",
  notRung: "gym",
};

const recentWakesAtom = createQueryAtom(["wake_records"], (database) =>
  listRecentWakeRecords(database, MAX_RECORD_COUNT),
);

export function RecentWakes(): ReactNode {
  const { t } = useTranslation();
  const records = useAtomValue(recentWakesAtom);
  return (
    <Card isList>
      {records.map((record) => (
        <WakeRow key={record.wakeId} record={record} />
      ))}
      {records.length === 0 && (
        <ListRow
          icon="history"
          category="wake"
          title={t("alarm.history.emptyTitle")}
          description={t("alarm.history.emptyMessage")}
        />
      )}
    </Card>
  );
}

function WakeRow({ record }: { record: WakeRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const { kind, outcome } = record;
  const result = getWakeResult(record);

  const milestones = (
    [
      ["rang", record.rangAt],
      ["missed", result === "notRung" ? null : record.missedAt],
      ["solved", record.solvedAt],
      ["confirmed", outcome === "confirmed" ? record.endedAt : null],
      ["stopped", outcome === "stopped" ? record.endedAt : null],
    ] as const
  )
    .flatMap(([name, time]) => (time === null ? [] : { name, time }))
    .sort((first, second) => first.time - second.time)
    .map(({ name, time }) =>
      t(`alarm.history.${name}`, { time: formatTime(time) }),
    );
  const titleParts = [
    formatRelativeDate(record.date, currentDate),
    formatTime(record.dueAt),
    ...(kind === "work" || kind === "dayOff" ? [] : [t(`alarm.kinds.${kind}`)]),
  ];

  return (
    <View style={styles.row} testID="wake-record">
      <Row>
        <Fill>
          <AppText variant="titleSmall">{titleParts.join(" · ")}</AppText>
        </Fill>
        <Tag
          label={t(`alarm.results.${result}`)}
          category={CATEGORY_BY_RESULT[result]}
        />
      </Row>
      {milestones.length > 0 && (
        <AppText variant="bodySmall" isMuted>
          {milestones.join(" · ")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
