import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { alarmSettingsAtom } from "../../../atoms/alarmSettings";
import { useServices } from "../../../atoms/services";
import { isBarcodeRequiredAtom } from "../../../atoms/wake";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { PremiumRow } from "../../../components/premium/PremiumRow";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { createProblem } from "../../../domain/wake/arithmetic";
import type { RouteProps } from "../../../models/routes";
import { MATH_LEVELS } from "../../../models/wake";
import { ExpressionText } from "../components/ExpressionText";
import { SoundSettings } from "../components/SoundSettings";
import { useUpdateAlarmSettings } from "../hooks/useUpdateAlarmSettings";

export function AlarmSettingsScreen({
  navigation,
}: RouteProps<"AlarmSettings">): ReactNode {
  const { t } = useTranslation();
  const { getRandom } = useServices();
  const { mathLevel } = useAtomValue(alarmSettingsAtom);
  const isBarcodeRequired = useAtomValue(isBarcodeRequiredAtom);
  const updateSettings = useUpdateAlarmSettings();

  const sampleProblem = useMemo(
    () => createProblem(mathLevel, getRandom),
    [mathLevel, getRandom],
  );

  return (
    <Screen title={t("alarm.settings.title")} testID="alarm-settings-screen">
      <SectionHeader title={t("alarm.settings.sound")} />
      <SoundSettings />
      <SectionHeader title={t("alarm.settings.challenge")} />
      <Card>
        <SegmentedControl
          label={t("alarm.settings.mathLevel")}
          options={MATH_LEVELS.map((value) => ({
            value,
            label: t(`alarm.levels.${value}`),
          }))}
          value={mathLevel}
          onChange={(level) => updateSettings({ mathLevel: level })}
          testID="math-level"
        />
        <View>
          <ExpressionText
            expression={sampleProblem.expression}
            variant="displaySmall"
            testID="sample-problem"
          />
          <AppText variant="bodySmall" isMuted isCentered>
            {t(
              mathLevel === 1
                ? "alarm.settings.sample"
                : "alarm.settings.sampleWithEasing",
            )}
          </AppText>
        </View>
      </Card>
      <Card isList>
        <PremiumRow
          feature="barcode"
          title={t("premium.features.barcode.title")}
          description={t(isBarcodeRequired ? "common.on" : "common.off")}
          onOpen={() => navigation.navigate("BarcodeSettings")}
          testID="open-barcode-settings"
        />
      </Card>
    </Screen>
  );
}
