import { type ReactNode, type Ref, useState } from "react";
import {
  I18nManager,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from "react-native";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { fontFamilies, radius, spacing } from "./theme/tokens";

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur"
> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  errorMessage?: string | null;
  /** Marks the field when its message is shown below a group of fields. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  unit,
  leading,
  trailing,
  errorMessage,
  isInvalid,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage || isInvalid ? colors.error : validColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="labelMedium" isMuted maxFontSizeMultiplier={1.7}>
          {label}
        </AppText>
      )}
      <Row
        gap="sm"
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          { borderColor, backgroundColor: colors.surface },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.outline}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            I18nManager.isRTL && styles.rightAligned,
            { color: colors.onSurface },
          ]}
          {...inputProps}
        />
        {unit !== undefined && <AppText isMuted>{unit}</AppText>}
        {trailing}
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    borderWidth: 1,
    borderRadius: radius.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: 1,
  },
  focusedBox: {
    borderWidth: 2,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: 0,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  // Unlike Text, TextInput does not swap textAlign in a right-to-left layout.
  rightAligned: { textAlign: "right" },
});
