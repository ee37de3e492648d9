import type { ReactNode } from "react";
import { Controller, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BodyForm, BodyFormError } from "../../domain/profile/bodyForm";
import { PROFILE_LIMITS } from "../../domain/profile/limits";
import { SEXES } from "../../models/profile";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FieldError } from "../FieldError";
import { Fill, Row } from "../Row";
import { SegmentedControl } from "../SegmentedControl";
import { TextField } from "../TextField";
import { spacing } from "../theme/tokens";
import type { BodyFormHandle } from "./useBodyForm";

const DATE_PARTS = ["day", "month", "year"] as const;
const MEASUREMENTS = ["heightCm", "weightKg"] as const;
const MAX_NUMBER_LENGTH = 10;

export function BodyFields({
  control,
}: Pick<BodyFormHandle, "control">): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  function getErrorMessage(
    name: keyof BodyForm,
    limits?: { min: number; max: number },
  ): string | undefined {
    const error = errors[name]?.message as BodyFormError | undefined;
    return error && t(`profile.errors.${error}`, { ...limits });
  }

  return (
    <>
      <Card style={styles.group}>
        <AppText variant="titleMedium">{t("profile.sex.label")}</AppText>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <SegmentedControl
              label={t("profile.sex.label")}
              options={SEXES.map((value) => ({
                value,
                label: t(`profile.sex.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
              testID="sex"
            />
          )}
        />
        <FieldError message={getErrorMessage("sex")} />
      </Card>

      <Card style={styles.group}>
        <AppText variant="titleMedium">{t("profile.birthDate")}</AppText>
        <Row gap="sm">
          {DATE_PARTS.map((part) => (
            <View
              key={part}
              style={part === "year" ? styles.wide : styles.narrow}
            >
              <Controller
                control={control}
                name={`birthDate.${part}`}
                rules={{ deps: ["birthDate"] }}
                render={({ field }) => (
                  <TextField
                    label={t(`common.date.${part}`)}
                    value={field.value}
                    onChangeText={field.onChange}
                    inputMode="numeric"
                    maxLength={MAX_NUMBER_LENGTH}
                    isInvalid={Boolean(errors.birthDate)}
                    testID={`birth-${part}`}
                  />
                )}
              />
            </View>
          ))}
        </Row>
        <FieldError
          message={getErrorMessage("birthDate", PROFILE_LIMITS.ageYears)}
        />
      </Card>

      <Card style={styles.measurements}>
        {MEASUREMENTS.map((name) => (
          <Fill key={name}>
            <Controller
              control={control}
              name={name}
              render={({ field }) => (
                <TextField
                  ref={field.ref}
                  label={t(`profile.${name}.label`)}
                  unit={t(`profile.${name}.unit`)}
                  value={field.value}
                  onChangeText={field.onChange}
                  inputMode="decimal"
                  maxLength={MAX_NUMBER_LENGTH}
                  errorMessage={getErrorMessage(name, PROFILE_LIMITS[name])}
                  testID={name === "heightCm" ? "height-input" : "weight-input"}
                />
              )}
            />
          </Fill>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  measurements: { flexDirection: "row" },
  narrow: { flex: 2 },
  wide: { flex: 3 },
});
