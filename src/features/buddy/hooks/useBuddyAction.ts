import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { logUnexpectedError } from "../../../core/buddy/logUnexpectedError";
import { PushError } from "../../../core/platform/PushService";

const USER_FAILURES = ["wrongCode", "expiredCode", "tooManyAttempts"] as const;
type Failure =
  (typeof USER_FAILURES)[number] | "offline" | "unreachable" | "storage";

interface BuddyAction {
  isRunning: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** Tracks one request to the push endpoint, and translates its failure. */
export function useBuddyAction(): BuddyAction {
  const { t } = useTranslation();
  const { network } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      logUnexpectedError("The buddy action", error);
      const failure = classifyFailure(error, await network.isOnline());
      setErrorMessage(t(`buddy.errors.${failure}`));
    }
    setIsRunning(false);
  }

  return { isRunning, errorMessage, setErrorMessage, runAction };
}

function classifyFailure(error: unknown, isOnline: boolean): Failure {
  if (!(error instanceof PushError)) return "storage";
  const userFailure = USER_FAILURES.find((failure) => failure === error.reason);
  return userFailure ?? (isOnline ? "unreachable" : "offline");
}
