import { z } from "zod/v3";

import {
  MAX_DISH_COUNT,
  MAX_DISH_KCAL,
  MAX_DISH_NAME_LENGTH,
  MAX_DISH_PROTEIN_G,
  MAX_DISH_REASON_LENGTH,
  MAX_REPLY_LENGTH,
} from "../../domain/scan/limits";
import { EQUIPMENT_KINDS, type EquipmentKind } from "../../models/gym";
import type { ScannedDish } from "../../models/scan";

const KCAL_PER_PROTEIN_G = 4;

/** White space, control characters and the bidirectional formatting characters. */
const SEPARATOR_PATTERN =
  /[\s\p{Cc}\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** A refusal has null `content`, or prose that is not JSON. */
const completionSchema = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: z.string() }) }))
    .nonempty(),
});

const dishSchema = z
  .object({
    name: z
      .string()
      .transform((text) => sanitizeText(text, MAX_DISH_NAME_LENGTH))
      .pipe(z.string().min(1)),
    kcal: z.number().min(1).max(MAX_DISH_KCAL).transform(Math.round),
    protein: z.number().min(0).max(MAX_DISH_PROTEIN_G).transform(Math.round),
    reason: z
      .string()
      .transform((text) => sanitizeText(text, MAX_DISH_REASON_LENGTH)),
  })
  .refine(({ kcal, protein }) => protein * KCAL_PER_PROTEIN_G <= kcal);

/** Omits unknown and repeated identifiers. Throws if `body` is malformed. */
export function parseEquipmentReply(body: string): EquipmentKind[] {
  const entries = parseEntries(body, "equipment");
  return EQUIPMENT_KINDS.filter((kind) => entries.includes(kind));
}

/** Omits implausible and repeated dishes. Throws if `body` is malformed. */
export function parseMenuReply(body: string): ScannedDish[] {
  const dishByName = new Map<string, ScannedDish>();
  for (const entry of parseEntries(body, "dishes").slice(0, MAX_DISH_COUNT)) {
    const { data: dish } = dishSchema.safeParse(entry);
    if (dish && !dishByName.has(dish.name)) dishByName.set(dish.name, dish);
  }
  return [...dishByName.values()];
}

function parseEntries(body: string, key: string): unknown[] {
  if (body.length > MAX_REPLY_LENGTH)
    throw new Error(`body.length ${body.length} exceeds ${MAX_REPLY_LENGTH}`);
  const [{ message }] = completionSchema.parse(JSON.parse(body)).choices;
  return z
    .object({ [key]: z.array(z.unknown()) })
    .parse(JSON.parse(message.content))[key];
}

/** Returns one line of at most `maxLength` UTF-16 code units. */
function sanitizeText(text: string, maxLength: number): string {
  const line = text.replace(SEPARATOR_PATTERN, " ").trim();
  if (line.length <= maxLength) return line;
  return `${line.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, "")}…`;
}
