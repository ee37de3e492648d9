// Usage: npm run screenshots -- [--small] [--large-text] [--axe] [NAME_PREFIX...]
// Writes one image per scene to screenshots/: English and Arabic, light and dark.
//   --small       320×568 with 12-hour times, instead of 390×844
//   --large-text  200% font scale
//   --axe         also fails on serious accessibility violations
import { parseArgs } from "node:util";

import { chromium, type Frame, type Page } from "@playwright/test";
import axe from "axe-core";
import { build, preview } from "vite";

import { getChromiumLaunchOptions } from "./chromium";

const FRAME_GAP = 12;
const ANIMATION_DELAY_MS = 500;
const TIMEOUT_MS = 120_000;
const VARIANTS = [
  "language=en&theme=light",
  "language=ar&theme=dark",
  "language=ar&theme=light",
  "language=en&theme=dark",
];

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ["violations"],
  // A rule for browsers only: a phone's scroll views need no keyboard focus.
  rules: { "scrollable-region-focusable": { enabled: false } },
};

interface SceneSummary {
  name: string;
  height?: number;
}

const { values: options, positionals: namePrefixes } = parseArgs({
  options: {
    small: { type: "boolean" },
    "large-text": { type: "boolean" },
    axe: { type: "boolean" },
  },
  allowPositionals: true,
});
const device = options.small
  ? { width: 320, height: 568, clock: 12 }
  : { width: 390, height: 844, clock: 24 };
const fontScale = options["large-text"] ? 2 : 1;
const fileSuffix = `${options.small ? ".small" : ""}${options["large-text"] ? ".large-text" : ""}`;
// The theme does not affect layout, so layout checks take one per language.
const variants = fileSuffix ? VARIANTS.slice(0, 2) : VARIANTS;

const viteConfig = {
  configFile: "dev/web/vite.config.mts",
  logLevel: "error",
  // A directory per mode lets the modes run concurrently.
  build: { outDir: `../../build/scenes${fileSuffix}` },
} as const;
await build(viteConfig);
const server = await preview({ ...viteConfig, preview: { port: 0 } });
const sheetUrl = `${server.resolvedUrls!.local[0]}sheet.html`;
const browser = await chromium.launch(getChromiumLaunchOptions());

try {
  const page = await browser.newPage({
    timezoneId: "Asia/Riyadh",
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  page.on("pageerror", (error) => reportFailure(error.stack ?? error.message));
  page.on(
    "console",
    (message) =>
      message.type() === "error" &&
      console.error(message.text().split("\n")[0]),
  );
  const frames = await loadFrames(page);
  for (const scene of await listScenes(frames[0]))
    await captureScene(page, frames, scene);
} finally {
  await browser.close();
  await server.close();
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function loadFrames(page: Page): Promise<Frame[]> {
  const iframes = variants.map(
    (variant) =>
      `<iframe src="phone.html?scene=&${variant}&clock=${device.clock}&fontScale=${fontScale}" style="flex: 1; height: calc(100vh - ${2 * FRAME_GAP}px); border: 0; border-radius: 28px"></iframe>`,
  );
  await page.route(sheetUrl, (route) =>
    route.fulfill({
      contentType: "text/html",
      body: `<link rel="icon" href="data:,"><body style="display: flex; gap: ${FRAME_GAP}px; margin: ${FRAME_GAP}px; background: #c9d2d3">${iframes.join("")}</body>`,
    }),
  );
  await page.goto(sheetUrl);
  const frames = page.mainFrame().childFrames();
  for (const frame of frames) {
    await frame.waitForFunction("window.scenePlayer");
    if (options.axe) await frame.evaluate(axe.source);
  }
  return frames;
}

async function listScenes(frame: Frame): Promise<SceneSummary[]> {
  const scenes = await frame.evaluate<SceneSummary[]>("scenePlayer.scenes");
  return scenes.filter(
    ({ name }) =>
      namePrefixes.length === 0 ||
      namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

async function captureScene(
  page: Page,
  frames: Frame[],
  scene: SceneSummary,
): Promise<void> {
  const height = options.small
    ? device.height
    : (scene.height ?? device.height);
  await page.setViewportSize({
    width: frames.length * (device.width + FRAME_GAP) + FRAME_GAP,
    height: height + 2 * FRAME_GAP,
  });
  await Promise.all(
    frames.map((frame) =>
      frame
        .evaluate(`scenePlayer.playScene(${JSON.stringify(scene.name)})`)
        .catch((error) => reportFailure(`${scene.name}: ${error}`)),
    ),
  );
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  const path = `screenshots/${scene.name}${fileSuffix}.png`;
  await page.screenshot({ path });
  console.log(path);

  if (!options.axe) return;
  for (const frame of frames) {
    for (const violation of await findSeriousViolations(frame))
      reportFailure(`${scene.name}: ${violation}`);
  }
}

async function findSeriousViolations(frame: Frame): Promise<string[]> {
  const { violations } = await frame.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
