import { emulateFontScale, emulateNativeLayout } from "./emulateNativeLayout";
import { loadFonts } from "./loadFonts";
import { createPreviewServices } from "./previewServices";

const query = new URLSearchParams(location.search);
await loadFonts();

// The app is imported dynamically because libraries read I18nManager and
// Platform when they are evaluated.
if (query.has("scene")) {
  emulateNativeLayout(query.get("language") === "ar" ? "rtl" : "ltr");
  emulateFontScale(Number(query.get("fontScale") ?? 1));
  const { installScenePlayer } = await import("./playScene");
  await installScenePlayer(query);
} else {
  const services = await createPreviewServices();
  emulateNativeLayout(services.system.state.get().direction);
  const { mountApp } = await import("./mountApp");
  const { mountPanel } = await import("./panel/mountPanel");
  mountApp(services);
  mountPanel(services);
}
