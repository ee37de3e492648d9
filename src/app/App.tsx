import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useEffect } from "react";

import { databaseAtom } from "../atoms/database";
import { isAppCoveredAtom } from "../atoms/overlay";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { Fill } from "../components/Row";
import type { AppServices } from "../core/platform/AppServices";
import { WakeOverlay } from "../features/alarm/components/WakeOverlay";
import { RootNavigator } from "../navigation/RootNavigator";
import { AppProviders } from "./AppProviders";
import { FailureScreen } from "./FailureScreen";
import { startForegroundTasks } from "./startForegroundTasks";

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      {/* The overlay is outside the boundary: a crash of the app must not hide the alarm. */}
      <ErrorBoundary renderFallback={renderFailureScreen}>
        <AppContent />
      </ErrorBoundary>
      <WakeOverlay />
    </AppProviders>
  );
}

function renderFailureScreen(error: unknown, retry: () => void): ReactNode {
  return <FailureScreen error={error} onRetry={retry} />;
}

function AppContent(): ReactNode {
  const store = useStore();
  const isAppCovered = useAtomValue(isAppCoveredAtom);
  // Opened before any query atom runs, because an atom would cache the error.
  useAtomValue(databaseAtom).open();

  useEffect(() => startForegroundTasks(store), [store]);

  return (
    <Fill aria-hidden={isAppCovered}>
      <RootNavigator />
    </Fill>
  );
}
