import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmSettingsAtom } from "../../../atoms/alarmSettings";
import { isAppCoveredAtom } from "../../../atoms/overlay";
import { useServices } from "../../../atoms/services";
import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { PremiumContent } from "../../../components/premium/PremiumContent";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { BarcodeViewfinder } from "../components/BarcodeViewfinder";
import { useUpdateAlarmSettings } from "../hooks/useUpdateAlarmSettings";

const RULES = [
  { name: "leaveBed", icon: "walk" },
  { name: "newCode", icon: "swap-horizontal" },
  { name: "fallback", icon: "calculator-variant-outline" },
] as const;

type PracticeState = "idle" | "scanning" | "succeeded" | "denied" | "failed";

export function BarcodeSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { barcode } = useServices();
  const { isBarcodeOn } = useAtomValue(alarmSettingsAtom);
  const isAppCovered = useAtomValue(isAppCoveredAtom);
  const updateSettings = useUpdateAlarmSettings();
  const [practiceState, setPracticeState] = useState<PracticeState>("idle");
  // An alarm that rings meanwhile needs the camera.
  const isScanning = practiceState === "scanning" && !isAppCovered;

  async function setChallenge(isOn: boolean): Promise<void> {
    const isDenied = isOn && !(await barcode.requestPermission());
    setPracticeState(isDenied ? "denied" : "idle");
    if (!isDenied) updateSettings({ isBarcodeOn: isOn });
  }

  async function startPractice(): Promise<void> {
    setPracticeState(
      (await barcode.requestPermission()) ? "scanning" : "denied",
    );
  }

  return (
    <PremiumContent feature="barcode">
      <Screen
        title={t("premium.features.barcode.title")}
        footer={
          isBarcodeOn && (
            <AppButton
              label={t(isScanning ? "common.cancel" : "alarm.practice.start")}
              variant={isScanning ? "tonal" : "filled"}
              isLarge
              onPress={
                isScanning ? () => setPracticeState("idle") : startPractice
              }
              testID="practice-scan"
            />
          )
        }
        testID="barcode-settings-screen"
      >
        <Card isList>
          <SwitchRow
            icon="barcode-scan"
            category="wake"
            title={t("alarm.practice.switch")}
            isOn={isBarcodeOn}
            onChange={setChallenge}
            testID="barcode-switch"
          />
        </Card>
        <PracticeResult state={practiceState} />
        {isScanning && (
          <BarcodeViewfinder
            onScan={() => setPracticeState("succeeded")}
            onError={() => setPracticeState("failed")}
          />
        )}
        <ListSection title={t("alarm.practice.howItWorks")}>
          {RULES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`alarm.practice.${name}.title`)}
              description={t(`alarm.practice.${name}.message`)}
            />
          ))}
        </ListSection>
      </Screen>
    </PremiumContent>
  );
}

function PracticeResult({ state }: { state: PracticeState }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  if (state === "idle" || state === "scanning") return null;
  const settingsAction = {
    label: t("common.settings"),
    onPress: () => system.openAppSettings(),
  };
  return (
    <Callout
      severity={state === "succeeded" ? "info" : "warning"}
      icon={
        state === "succeeded" ? "check-circle-outline" : "camera-off-outline"
      }
      title={t(`alarm.practice.${state}.title`)}
      message={t(`alarm.practice.${state}.message`)}
      action={state === "denied" ? settingsAction : undefined}
      testID={`practice-${state}`}
    />
  );
}
