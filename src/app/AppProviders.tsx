import { Provider as StoreProvider, useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { i18nAtom } from "../atoms/i18n";
import { preferencesAtom } from "../atoms/preferences";
import type { AppStore } from "../atoms/services";
import { themes } from "../components/theme/themes";
import type { AppServices } from "../core/platform/AppServices";
import { getAppStore } from "./getAppStore";

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders nothing, leaving the native splash visible, until the store has started. */
export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    getAppStore(services).then(setStore);
  }, [services]);

  if (!store) return null;
  return (
    <StoreProvider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PreferenceProviders>{children}</PreferenceProviders>
      </SafeAreaProvider>
    </StoreProvider>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  const i18n = useAtomValue(i18nAtom);
  const { themeMode } = useAtomValue(preferencesAtom);
  const systemMode = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider
        theme={themes[themeMode === "system" ? systemMode : themeMode]}
      >
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
