import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../atoms/services";
import { openSleepAtom } from "../../atoms/sleep";
import { useWriteDatabase } from "../../atoms/writeDatabase";
import { openSleepLog } from "../../core/database/repositories/sleepRepository";
import { floorToMinute } from "../../domain/time/localTime";
import { AppButton } from "../AppButton";

export function SleepNowButton({ testID }: { testID: string }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const writeDatabase = useWriteDatabase();
  const isSleeping = useAtomValue(openSleepAtom) !== null;

  function openSleepScreen(): void {
    const hasOpenLog =
      isSleeping ||
      writeDatabase((database) =>
        openSleepLog(database, floorToMinute(clock.getTime())),
      );
    if (hasOpenLog) navigation.navigate("SleepNow");
  }

  return (
    <AppButton
      label={t(isSleeping ? "sleep.now.sleeping" : "sleep.sleepNow")}
      icon={isSleeping ? "sleep" : "power-sleep"}
      variant={isSleeping ? "tonal" : "filled"}
      onPress={openSleepScreen}
      testID={testID}
    />
  );
}
