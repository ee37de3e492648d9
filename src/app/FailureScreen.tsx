import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar } from "react-native";

import { EmptyState } from "../components/EmptyState";
import { Fill } from "../components/Row";
import { useAppTheme } from "../components/theme/themes";
import { spacing } from "../components/theme/tokens";
import { NewerDatabaseError } from "../core/database/applyMigrations";
import { UnreadableDatabaseError } from "../core/database/Database";

const FAILURE_ICONS = {
  newer: "cellphone-arrow-down",
  unreadable: "database-alert-outline",
  crash: "alert-circle-outline",
} as const;

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({
  error,
  onRetry,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const kind = classifyFailure(error);
  return (
    <Fill style={{ backgroundColor: colors.background, padding: spacing.lg }}>
      <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      <EmptyState
        icon={FAILURE_ICONS[kind]}
        category="wake"
        title={t(`common.failure.${kind}Title`)}
        message={t(`common.failure.${kind}Message`)}
        action={{ label: t("common.retry"), onPress: onRetry }}
        testID="failure-screen"
      />
    </Fill>
  );
}

function classifyFailure(error: unknown): keyof typeof FAILURE_ICONS {
  if (error instanceof NewerDatabaseError) return "newer";
  if (error instanceof UnreadableDatabaseError) return "unreadable";
  return "crash";
}
