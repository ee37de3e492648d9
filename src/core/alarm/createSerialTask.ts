import { logError } from "../logError";

/**
 * Returns a function that runs `task` after the current run, if any. Calls made
 * while a run is waiting share it. A failure is logged under `name`.
 */
export function createSerialTask(
  name: string,
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (isRunWaiting) return lastRun;
    isRunWaiting = true;
    lastRun = lastRun
      .then(() => {
        isRunWaiting = false;
        return task();
      })
      .catch((error) => logError(name, error));
    return lastRun;
  };
}
