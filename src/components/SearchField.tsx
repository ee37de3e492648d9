import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { IconAction } from "./IconAction";
import { TextField } from "./TextField";
import { spacing } from "./theme/tokens";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  testID: string;
}

export function SearchField({
  label,
  query,
  onChange,
  testID,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.3}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        query !== "" && (
          <View style={styles.clear}>
            <IconAction
              icon="close"
              label={t("common.clearSearch")}
              onPress={() => onChange("")}
            />
          </View>
        )
      }
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginEnd: -spacing.md },
});
