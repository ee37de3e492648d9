import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { FieldError } from "../../../components/FieldError";
import { useAppTheme } from "../../../components/theme/themes";
import {
  fontFamilies,
  radius,
  spacing,
} from "../../../components/theme/tokens";

/** Long enough for a pasted invitation. */
const MAX_TEXT_LENGTH = 300;

interface CodeFieldProps extends Pick<
  TextInputProps,
  "value" | "onChangeText" | "onSubmitEditing"
> {
  errorMessage: string | null;
}

export function CodeField({
  errorMessage,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t("buddy.buddy.codeLabel");
  return (
    <Card>
      <AppText variant="titleMedium" isCentered>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={1.1}
        placeholder="••••••"
        placeholderTextColor={colors.outline}
        selectionColor={colors.primary}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.background,
            borderColor: errorMessage ? colors.error : colors.primary,
          },
        ]}
        testID="code-input"
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 72,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.chip,
    fontFamily: fontFamilies.medium,
    fontSize: 36,
    letterSpacing: 10,
    textAlign: "center",
  },
});
