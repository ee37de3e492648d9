import { useState } from "react";

import { logError } from "../../../core/logError";
import {
  classifyFailure,
  type DataFailure,
  type DataOperation,
} from "../failures";

interface OperationState {
  isBusy: boolean;
  failure: DataFailure | null;
  /** Never rejects: an error of `task` becomes `failure`. */
  runOperation: (
    operation: DataOperation,
    task: () => unknown,
  ) => Promise<void>;
}

export function useDataOperation(): OperationState {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<DataFailure | null>(null);

  async function runOperation(
    operation: DataOperation,
    task: () => unknown,
  ): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    // SQLite blocks the JavaScript thread, so the spinner is mounted first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    try {
      await task();
    } catch (error) {
      const nextFailure = classifyFailure(operation, error);
      if (["partialDeletion", operation].includes(nextFailure.reason))
        logError(`Data operation ${operation}`, error);
      setFailure(nextFailure);
    }
    setIsBusy(false);
  }

  return { isBusy, failure, runOperation };
}
