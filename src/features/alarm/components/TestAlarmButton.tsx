import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import {
  addExtraAlarm,
  removeExtraAlarm,
} from "../../../core/database/repositories/wakeRepository";
import { MINUTE_MS } from "../../../domain/time/units";
import type { AlarmStatus } from "../../../models/wake";

/** The test alarm takes the same path as any other. */
export function TestAlarmButton({
  status,
}: {
  status: AlarmStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const writeDatabase = useWriteDatabase();
  const isPending = status.registeredWakes.some(({ kind }) => kind === "test");

  function toggleTestAlarm(): void {
    const ringAt = clock.getTime() + MINUTE_MS;
    writeDatabase((database) =>
      isPending
        ? removeExtraAlarm(database, "test")
        : addExtraAlarm(database, { kind: "test", ringAt }),
    );
  }

  return (
    <>
      {isPending && (
        <AppText isCentered aria-live="polite">
          {t("alarm.test.pending")}
        </AppText>
      )}
      <AppButton
        label={t(isPending ? "alarm.test.cancel" : "alarm.test.start")}
        icon={isPending ? "close" : "alarm-check"}
        variant={isPending ? "tonal" : "filled"}
        isLarge
        onPress={toggleTestAlarm}
        testID="test-alarm"
      />
    </>
  );
}
