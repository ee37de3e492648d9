import { isExists } from "date-fns/isExists";
import { z } from "zod/v3";

import { type Profile, type Sex, SEXES } from "../../models/profile";
import type { LocalDate } from "../../models/time";
import { normalizeDigits, parseDecimal } from "../text/numberInput";
import { calculateAge, toLocalDate } from "../time/localDate";
import { PROFILE_LIMITS } from "./limits";

/** The body fields of a profile, as the user typed them. */
export interface BodyForm {
  sex: Sex | null;
  birthDate: { day: string; month: string; year: string };
  heightCm: string;
  weightKg: string;
}

export type BodyDetails = Pick<Profile, keyof BodyForm>;

/** The `message` of each validation issue. */
export type BodyFormError =
  | "sexMissing"
  | "dateIncomplete"
  | "dateInvalid"
  | "ageOutOfRange"
  | "numberMissing"
  | "numberInvalid"
  | "numberOutOfRange";

export const EMPTY_BODY_FORM: BodyForm = {
  sex: null,
  birthDate: { day: "", month: "", year: "" },
  heightCm: "",
  weightKg: "",
};

export function toBodyForm({
  sex,
  birthDate,
  heightCm,
  weightKg,
}: BodyDetails): BodyForm {
  const [year, month, day] = birthDate.split("-");
  return {
    sex,
    birthDate: { day, month, year },
    heightCm: String(heightCm),
    weightKg: String(weightKg),
  };
}

export function createBodyFormSchema(
  currentDate: LocalDate,
): z.ZodType<BodyDetails, z.ZodTypeDef, BodyForm> {
  return z.object({
    sex: z
      .enum(SEXES)
      .nullable()
      .transform((sex, context) => sex ?? rejectValue(context, "sexMissing")),
    birthDate: z
      .object({ day: z.string(), month: z.string(), year: z.string() })
      .transform((fields, context) =>
        parseBirthDate(fields, currentDate, context),
      ),
    heightCm: createNumberSchema(PROFILE_LIMITS.heightCm).transform(Math.round),
    weightKg: createNumberSchema(PROFILE_LIMITS.weightKg),
  });
}

function createNumberSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): z.ZodType<number, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return rejectValue(context, "numberMissing");
    const value = parseDecimal(text);
    if (value === null) return rejectValue(context, "numberInvalid");
    return value >= min && value <= max
      ? value
      : rejectValue(context, "numberOutOfRange");
  });
}

function parseBirthDate(
  fields: BodyForm["birthDate"],
  currentDate: LocalDate,
  context: z.RefinementCtx,
): LocalDate {
  const text = normalizeDigits(`${fields.year}-${fields.month}-${fields.day}`);
  if (!/^\d{4}-\d{1,2}-\d{1,2}$/.test(text))
    return rejectValue(context, "dateIncomplete");

  const [year, month, day] = text.split("-").map(Number);
  if (!isExists(year, month - 1, day))
    return rejectValue(context, "dateInvalid");

  const birthDate = toLocalDate(new Date(year, month - 1, day));
  const ageYears = calculateAge(birthDate, currentDate);
  const { min, max } = PROFILE_LIMITS.ageYears;
  return ageYears >= min && ageYears <= max
    ? birthDate
    : rejectValue(context, "ageOutOfRange");
}

function rejectValue(context: z.RefinementCtx, message: BodyFormError): never {
  context.addIssue({ code: "custom", message });
  return z.NEVER;
}
