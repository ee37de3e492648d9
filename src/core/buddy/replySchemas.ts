import { z } from "zod/v3";

import { MAX_LISTED_ALERT_COUNT } from "../../domain/buddy/alertDelivery";
import { ALERT_KINDS } from "../../models/buddy";

/** 2100-01-01. */
const MAX_TIMESTAMP = 4_102_444_800_000;

/** `pairId` becomes a path segment, so it must need no escaping. */
export const pairReplySchema = z.object({
  pairId: z.string().regex(/^[\w-]{8,64}$/),
  state: z.enum(["pending", "paired"]),
});

export const alertsReplySchema = z.object({
  alerts: z
    .array(
      z.object({
        sequence: z.number().int().positive(),
        kind: z.enum(ALERT_KINDS),
        sentAt: z.number().int().positive().max(MAX_TIMESTAMP),
      }),
    )
    .max(MAX_LISTED_ALERT_COUNT),
});
