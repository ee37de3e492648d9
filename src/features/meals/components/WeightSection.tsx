import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTableQuery } from "../../../atoms/database";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { spacing } from "../../../components/theme/tokens";
import type { Database } from "../../../core/database/Database";
import { listLatestWeights } from "../../../core/database/repositories/weightRepository";
import { CardSegment } from "./CardSegment";
import { WeightRow } from "./WeightRow";
import type { WeightSummary } from "./WeightSummaryRow";
import { WeightTrendCard } from "./WeightTrendCard";

const PAGE_SIZE = 40;

export function WeightSection(summary: WeightSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  // One extra entry gives the last row its change, and shows that a page follows.
  const entries = useTableQuery(
    "weight_entries",
    useCallback(
      (database: Database) => listLatestWeights(database, rowLimit + 1),
      [rowLimit],
    ),
  );
  const rows = entries.slice(0, rowLimit);

  function loadNextPage(): void {
    if (entries.length > rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(entry) => entry.date}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={rows.length}>
          <WeightRow entry={item} previousEntry={entries.at(index + 1)} />
        </CardSegment>
      )}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <WeightTrendCard {...summary} />
          <SectionHeader
            title={t("meals.weight.history")}
            action={{
              label: t("meals.settings.reminder"),
              icon: "bell-outline",
              onPress: () =>
                navigation.navigate("MealSettings", { isWeighInOnly: true }),
              testID: "weigh-in-settings",
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <Card isList>
          <ListRow
            icon="scale-bathroom"
            category="work"
            title={t("meals.weight.emptyTitle")}
            description={t("meals.weight.emptyMessage")}
          />
        </Card>
      }
      testID="weight-history"
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
