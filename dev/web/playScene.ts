import type { Language, ThemeMode } from "../../src/models/preferences";
import { createFakeServices } from "../createFakeServices";
import { prepareDevice } from "../prepareDevice";
import { SAMPLE_TIME } from "../sampleData/sampleUser";
import { findElement, type Scene, waitForRender } from "../scenes/scene";
import { mountApp } from "./mountApp";
import { createBrowserSqlite } from "./previewServices";

const scenes = Object.values(
  import.meta.glob<Scene[]>("../scenes/*.scenes.ts", {
    eager: true,
    import: "default",
  }),
).flat();

/**
 * Plays the scene that `query` names and reports the outcome in the body's
 * `data-scene-status`. An empty name only publishes the list of scenes.
 */
export async function playScene(query: URLSearchParams): Promise<void> {
  document.body.dataset.scenes = JSON.stringify(
    scenes.map(({ name, height }) => ({ name, height })),
  );
  const scene = scenes.find(({ name }) => name === query.get("scene"));
  if (!scene) return;
  try {
    const services = createFakeServices({
      backend: new Map(),
      sqlite: await createBrowserSqlite(),
      initialTime: new Date(scene.time ?? SAMPLE_TIME).getTime(),
    });
    services.system.state.update({
      uses24HourClock: query.get("clock") !== "12",
    });
    await prepareDevice(services, {
      ...scene,
      language: (query.get("language") ?? "en") as Language,
      themeMode: (query.get("theme") ?? "system") as ThemeMode,
    });
    mountApp(services, scene.root);
    await findElement(/-screen$/);
    await waitForRender();
    await scene.play?.(services);
    document.body.dataset.sceneStatus = "ready";
  } catch (error) {
    document.body.dataset.sceneStatus = String(error);
  }
}
