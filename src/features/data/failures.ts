import { FileTooLargeError } from "../../core/platform/DocumentService";
import {
  type BackupDefect,
  InvalidBackupError,
} from "../../core/transfer/InvalidBackupError";
import { PartialDeletionError } from "./deleteAllData";
import { WakeInProgressError } from "./wakeGuard";

export type DataOperation = "export" | "open" | "import" | "delete";

export interface DataFailure {
  /** A key of `data.failures`. It is the operation's name if the cause is unknown. */
  reason:
    | DataOperation
    | BackupDefect
    | "tooLarge"
    | "unverified"
    | "partialDeletion"
    | "wakeInProgress";
  path?: string;
}

export function classifyFailure(
  operation: DataOperation,
  error: unknown,
): DataFailure {
  if (error instanceof InvalidBackupError)
    return {
      reason: operation === "export" ? "unverified" : error.defect,
      path: error.path,
    };
  if (error instanceof FileTooLargeError) return { reason: "tooLarge" };
  if (error instanceof WakeInProgressError) return { reason: "wakeInProgress" };
  if (error instanceof PartialDeletionError)
    return { reason: "partialDeletion" };
  return { reason: operation };
}
