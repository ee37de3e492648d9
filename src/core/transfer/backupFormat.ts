import { z } from "zod/v3";

import { LANGUAGES, THEME_MODES } from "../../models/preferences";
import { timestampSchema } from "./fieldSchemas";
import { settingsSchema } from "./settingsSchema";
import { tablesSchema } from "./tableSchemas";

export const BACKUP_FORMAT = "bukoor-backup";

/** Increase it with any change of the schemas, and keep reading the older versions. */
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestampSchema,
  preferences: z.object({
    language: z.enum(LANGUAGES),
    themeMode: z.enum(THEME_MODES),
  }),
  settings: settingsSchema,
  tables: tablesSchema,
});

export type Backup = z.infer<typeof backupSchema>;
