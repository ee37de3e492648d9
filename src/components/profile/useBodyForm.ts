import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useAtomValue } from "jotai";
import { useForm, type UseFormReturn } from "react-hook-form";

import { currentDateAtom } from "../../atoms/clock";
import {
  type BodyDetails,
  type BodyForm,
  createBodyFormSchema,
} from "../../domain/profile/bodyForm";

export type BodyFormHandle = UseFormReturn<BodyForm, unknown, BodyDetails>;

export function useBodyForm(defaultValues: BodyForm): BodyFormHandle {
  const currentDate = useAtomValue(currentDateAtom);
  return useForm({
    defaultValues,
    resolver: standardSchemaResolver(createBodyFormSchema(currentDate)),
  });
}
