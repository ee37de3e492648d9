import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { alarmStatusAtom } from "../../../atoms/wake";
import { IconAction } from "../../../components/IconAction";
import { ListSection } from "../../../components/ListSection";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import type { RouteProps } from "../../../models/routes";
import { ConditionRow } from "../components/ConditionRow";
import { PhoneGuidance } from "../components/PhoneGuidance";
import { ReadinessCard } from "../components/ReadinessCard";
import { RecentWakes } from "../components/RecentWakes";
import { TestAlarmButton } from "../components/TestAlarmButton";

export function AlarmCheckScreen({
  navigation,
}: RouteProps<"AlarmCheck">): ReactNode {
  const { t } = useTranslation();
  const status = useAtomValue(alarmStatusAtom);
  return (
    <Screen
      title={t("alarm.status.title")}
      actions={
        <IconAction
          icon="tune-variant"
          label={t("alarm.settings.title")}
          onPress={() => navigation.navigate("AlarmSettings")}
          testID="open-alarm-settings"
        />
      }
      footer={status && <TestAlarmButton status={status} />}
      testID="alarm-check-screen"
    >
      {status ? (
        <>
          <ReadinessCard status={status} />
          <ListSection title={t("alarm.status.conditions")}>
            {status.conditions.map((condition) => (
              <ConditionRow key={condition.name} condition={condition} />
            ))}
          </ListSection>
          <PhoneGuidance status={status} />
        </>
      ) : (
        <ActivityIndicator aria-label={t("alarm.status.title")} />
      )}
      <SectionHeader title={t("alarm.history.title")} />
      <RecentWakes />
    </Screen>
  );
}
