import { logError } from "../logError";
import { PushError } from "../platform/PushService";

/** Skips a `PushError`: it is routine on a mobile network, and the screens show its effect. */
export function logUnexpectedError(operation: string, error: unknown): void {
  if (!(error instanceof PushError)) logError(operation, error);
}
