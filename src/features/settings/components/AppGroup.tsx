import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { preferencesAtom } from "../../../atoms/preferences";
import { useServices } from "../../../atoms/services";
import { useUpdatePreferences } from "../../../atoms/useUpdatePreferences";
import { ChoiceRow } from "../../../components/ChoiceRow";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  THEME_MODES,
} from "../../../models/preferences";

export function AppGroup(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useNavigation();
  const preferences = useAtomValue(preferencesAtom);
  const updatePreferences = useUpdatePreferences();
  return (
    <ListSection title={t("settings.groups.app")}>
      <ChoiceRow
        icon="translate"
        title={t("settings.language")}
        options={LANGUAGES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
        testID="settings-language"
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t("settings.theme.title")}
        options={THEME_MODES.map((value) => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={preferences.themeMode}
        onChange={(themeMode) => updatePreferences({ themeMode })}
        testID="settings-theme"
      />
      <ListRow
        icon="database-outline"
        title={t("settings.data.title")}
        description={t("settings.data.summary")}
        onPress={() => navigation.navigate("DataSettings")}
        testID="settings-data"
      />
      <ListRow
        icon="information-outline"
        title={t("settings.about.title")}
        description={t("settings.about.version", {
          version: system.getAppVersion(),
        })}
        onPress={() => navigation.navigate("About")}
        testID="settings-about"
      />
    </ListSection>
  );
}
