import { useAtomValue } from "jotai";
import {
  type ResolverResult,
  useForm,
  type UseFormReturn,
} from "react-hook-form";

import { currentDateAtom } from "../../atoms/clock";
import {
  type BodyDetails,
  type BodyForm,
  createBodyFormSchema,
} from "../../domain/profile/bodyForm";
import type { LocalDate } from "../../models/time";

export type BodyFormHandle = UseFormReturn<BodyForm, unknown, BodyDetails>;

export function useBodyForm(defaultValues: BodyForm): BodyFormHandle {
  const currentDate = useAtomValue(currentDateAtom);
  return useForm({
    defaultValues,
    resolver: (form) => validateForm(form, currentDate),
  });
}

/** Not @hookform/resolvers: under Metro it adds a second, CommonJS copy of react-hook-form. */
function validateForm(
  form: BodyForm,
  currentDate: LocalDate,
): ResolverResult<BodyForm, BodyDetails> {
  const result = createBodyFormSchema(currentDate).safeParse(form);
  if (result.success) return { values: result.data, errors: {} };
  const errorEntries = result.error.issues.map(({ path, code, message }) => [
    path[0],
    { type: code, message },
  ]);
  return { values: {}, errors: Object.fromEntries(errorEntries) };
}
