import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { unpairAtom } from "../../../atoms/buddy";
import { refreshPairingAtom } from "../../../atoms/buddyPairing";
import { useServices } from "../../../atoms/services";
import { AppButton } from "../../../components/AppButton";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";
import { logUnexpectedError } from "../../../core/buddy/logUnexpectedError";
import type { Unsubscribe } from "../../../core/Emitter";
import { logError } from "../../../core/logError";
import { SECOND_MS } from "../../../domain/time/units";
import type { PendingPairing } from "../../../models/buddy";
import type { Timestamp } from "../../../models/time";
import { createCodeAtom } from "../atoms";
import { useBuddyAction } from "../hooks/useBuddyAction";
import { BuddyFrame } from "./BuddyFrame";
import { CodeCard } from "./CodeCard";

const POLL_INTERVAL_MS = 3 * SECOND_MS;

export function PendingView({
  pairing,
}: {
  pairing: PendingPairing;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const openPremiumFeature = usePremiumGate();
  const createCode = useSetAtom(createCodeAtom);
  const unpair = useSetAtom(unpairAtom);
  const { isRunning, errorMessage, runAction } = useBuddyAction();
  const isExpired = usePollingUntil(pairing.expiresAt);

  function shareCode(): void {
    system
      .shareText(t("buddy.pending.invitation", { code: pairing.code }))
      .catch((error) => logError("Sharing the code", error));
  }

  const footer = (
    <>
      {isExpired ? (
        <AppButton
          label={t("buddy.expired.action")}
          isLarge
          isLoading={isRunning}
          onPress={() =>
            openPremiumFeature("buddy", () => runAction(createCode))
          }
          testID="create-code"
        />
      ) : (
        <AppButton
          label={t("buddy.pending.share")}
          icon="share-variant-outline"
          isLarge
          onPress={shareCode}
          testID="share-code"
        />
      )}
      <AppButton
        label={t("buddy.pending.cancel")}
        variant="text"
        disabled={isRunning}
        onPress={() => runAction(unpair)}
        testID="cancel-code"
      />
    </>
  );

  return (
    <BuddyFrame footer={footer} errorMessage={errorMessage}>
      {isExpired ? (
        <EmptyState
          icon="timer-off-outline"
          category="gym"
          title={t("buddy.expired.title")}
          message={t("buddy.expired.message")}
          testID="code-expired"
        />
      ) : (
        <>
          <CodeCard code={pairing.code} expiresAt={pairing.expiresAt} />
          <Card isList>
            <ListRow
              icon="timer-sand"
              category="wake"
              {...t("buddy.pending.waiting", { returnObjects: true })}
            />
            <ListRow
              icon="cellphone"
              category="gym"
              {...t("buddy.pending.instructions", { returnObjects: true })}
            />
          </Card>
        </>
      )}
    </BuddyFrame>
  );
}

/** Polls for the friend's join, last at `expiresAt`. Returns true from then on. */
function usePollingUntil(expiresAt: Timestamp): boolean {
  const { clock } = useServices();
  const refreshPairing = useSetAtom(refreshPairingAtom);
  const [isExpired, setIsExpired] = useState(clock.getTime() >= expiresAt);

  useEffect(() => {
    let cancelTimer: Unsubscribe | undefined;
    function schedulePoll(): void {
      const remainingMs = expiresAt - clock.getTime();
      if (remainingMs <= 0) return setIsExpired(true);
      cancelTimer = clock.startTimer(
        Math.min(POLL_INTERVAL_MS, remainingMs),
        () => {
          refreshPairing().catch((error) =>
            logUnexpectedError("Polling the pair", error),
          );
          schedulePoll();
        },
      );
    }
    schedulePoll();
    return () => cancelTimer?.();
  }, [clock, expiresAt, refreshPairing]);

  return isExpired;
}
