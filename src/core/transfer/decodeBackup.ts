import { z } from "zod/v3";

import type { LocalDate } from "../../models/time";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupSchema,
} from "./backupFormat";
import { checkConstraints } from "./checkConstraints";
import { InvalidBackupError } from "./InvalidBackupError";

/** The part of a file that no version changes. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown(),
});

/** Parses and validates a whole file. Throws `InvalidBackupError` at the first defect. */
export function decodeBackup(text: string, currentDate: LocalDate): Backup {
  const json = parseBackupJson(text);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) throw new InvalidBackupError("foreign");
  if (
    typeof header.version === "number" &&
    header.version > BACKUP_FORMAT_VERSION
  )
    throw new InvalidBackupError("newer", ["version"]);

  const result = backupSchema.safeParse(json);
  if (!result.success)
    throw new InvalidBackupError("invalid", result.error.issues[0].path);
  checkConstraints(result.data, currentDate);
  return result.data;
}

function parseBackupJson(text: string): unknown {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    // An interrupted save leaves an empty file.
    const isDamaged = text === "" || text.includes(BACKUP_FORMAT);
    throw new InvalidBackupError(isDamaged ? "damaged" : "foreign");
  }
}
