import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { Row } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { getSleepMinutes } from "../../../domain/sleep/sleepLog";
import { SLEEP_TARGET_MIN } from "../../../domain/sleep/sleepWeek";
import { MINUTE_MS } from "../../../domain/time/units";
import type { DayPlan } from "../../../models/plan";
import {
  NIGHTS_PER_PAGE,
  shownNightCountAtom,
  shownNightsAtom,
} from "../atoms";

export function NightList({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDuration, formatRelativeDate, formatTimeRange } =
    useFormatter();
  const navigation = useNavigation();
  const currentDate = useAtomValue(currentDateAtom);
  const { logs, hasMore } = useAtomValue(shownNightsAtom);
  const setShownCount = useSetAtom(shownNightCountAtom);

  function addNight(): void {
    navigation.navigate("NightEditor", {
      bedAt: plan.startsAt - SLEEP_TARGET_MIN * MINUTE_MS,
      wakeAt: plan.startsAt,
      source: "manual",
    });
  }

  if (logs.length === 0) {
    return (
      <Card isList>
        <ListRow
          icon="plus"
          category="sleep"
          title={t("sleep.log.add")}
          onPress={addNight}
          testID="add-night"
        />
      </Card>
    );
  }
  return (
    <ListSection
      title={t("sleep.log.title")}
      action={{
        label: t("sleep.log.add"),
        icon: "plus",
        onPress: addNight,
        testID: "add-night",
      }}
    >
      {logs.map((log) => (
        <ListRow
          key={log.id}
          title={formatRelativeDate(log.wakeDate, currentDate)}
          description={formatTimeRange(log.bedAt, log.wakeAt)}
          trailing={
            <Row gap="sm">
              {log.needsReview ? (
                <Tag label={t("sleep.log.needsReview")} category="wake" />
              ) : (
                <AppText variant="labelLarge">
                  {formatShortDuration(getSleepMinutes(log))}
                </AppText>
              )}
              <Icon name="chevron-right" />
            </Row>
          }
          onPress={() => navigation.navigate("NightEditor", log)}
          testID={`night-${log.wakeDate}`}
        />
      ))}
      {hasMore && (
        <AppButton
          label={t("sleep.log.showMore")}
          variant="text"
          onPress={() => setShownCount((count) => count + NIGHTS_PER_PAGE)}
        />
      )}
    </ListSection>
  );
}
