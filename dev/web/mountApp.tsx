import { createRoot } from "react-dom/client";
import { StyleSheet, View } from "react-native";

import { App } from "../../src/app/App";
import type { AppServices } from "../../src/core/platform/AppServices";

/** Returns the function that unmounts the app. */
export function mountApp(services: AppServices, Root = App): () => void {
  const directionProps = { dir: document.documentElement.dir };
  const root = createRoot(document.getElementById("root")!);
  root.render(
    <View style={StyleSheet.absoluteFill} {...directionProps}>
      <Root services={services} />
    </View>,
  );
  return () => root.unmount();
}
