import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  alarmStatusAtom,
  resolveConditionAtom,
  timedOutWakeAtom,
  useWakeDispatch,
} from "../../atoms/wake";
import { findFailingCondition } from "../../domain/wake/alarmStatus";
import type { WakeState } from "../../models/wake";
import { Callout } from "../Callout";
import { CONDITION_ICONS } from "./conditionIcons";
import { useTimeoutText } from "./useTimeoutText";

/** Names why the next alarm may not ring, and reports one that went unanswered. */
export function AlarmWarningBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useAtomValue(alarmStatusAtom);
  const timedOutWake = useAtomValue(timedOutWakeAtom);
  const resolveCondition = useSetAtom(resolveConditionAtom);
  const name = findFailingCondition(status?.conditions ?? [])?.name;

  return (
    <>
      {name && (
        <Callout
          severity="error"
          icon={CONDITION_ICONS[name]}
          title={t("alarm.readiness.blocked")}
          message={t(`alarm.conditions.${name}.problem`)}
          action={{
            label: t(`alarm.conditions.${name}.action`),
            onPress: () => resolveCondition(name),
          }}
          testID="alarm-warning"
        />
      )}
      {timedOutWake && <TimeoutCallout state={timedOutWake} />}
    </>
  );
}

function TimeoutCallout({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch(state.wake.id);
  return (
    <Callout
      severity={state.rangAt === null ? "error" : "warning"}
      icon="alarm-off"
      {...useTimeoutText(state)}
      action={{
        label: t("common.close"),
        onPress: () => dispatch({ type: "noticeDismissed" }),
      }}
      testID="alarm-timeout"
    />
  );
}
