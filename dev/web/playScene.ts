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

/** What the screenshot script calls in each frame, as `window.scenePlayer`. */
interface ScenePlayer {
  scenes: Pick<Scene, "name" | "height">[];
  playScene: (name: string) => Promise<void>;
}

let unmountApp: (() => void) | undefined;

/**
 * Publishes the player, and plays the scene that `query` names, if any. One
 * page plays many scenes because evaluating the bundle costs more than a scene.
 */
export async function installScenePlayer(
  query: URLSearchParams,
): Promise<void> {
  const scenePlayer: ScenePlayer = {
    scenes: scenes.map(({ name, height }) => ({ name, height })),
    playScene: (name) => playScene(name, query),
  };
  Object.assign(window, { scenePlayer });
  const initialName = query.get("scene");
  if (!initialName) return;
  await playScene(initialName, query);
  document.body.dataset.sceneStatus = "ready";
}

async function playScene(name: string, query: URLSearchParams): Promise<void> {
  const scene = scenes.find((candidate) => candidate.name === name);
  if (!scene) throw new Error(`No scene has the name "${name}".`);
  unmountApp?.();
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
  unmountApp = mountApp(services, scene.root);
  await findElement(/-screen$/);
  await waitForRender();
  await scene.play?.(services);
}
