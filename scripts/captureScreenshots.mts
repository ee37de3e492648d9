// Usage: npm run screenshots -- [--small] [--axe] [NAME_PREFIX...]
// Writes one image per scene to screenshots/: English and Arabic, light and dark.
//   --small  320×568 with 12-hour times, instead of 390×844
//   --axe    also fails on serious accessibility violations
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
  options: { small: { type: "boolean" }, axe: { type: "boolean" } },
  allowPositionals: true,
});

const viteConfig = {
  configFile: "dev/web/vite.config.mts",
  logLevel: "error",
} as const;
await build(viteConfig);
const server = await preview({ ...viteConfig, preview: { port: 0 } });
const sceneUrl = `${server.resolvedUrls!.local[0]}phone.html?scene=`;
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
  for (const scene of await listScenes(page)) await captureScene(page, scene);
} finally {
  await browser.close();
  await server.close();
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function listScenes(page: Page): Promise<SceneSummary[]> {
  await page.goto(sceneUrl);
  const json = await page
    .locator("body[data-scenes]")
    .getAttribute("data-scenes");
  const scenes: SceneSummary[] = JSON.parse(json!);
  return scenes.filter(
    ({ name }) =>
      namePrefixes.length === 0 ||
      namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

async function captureScene(page: Page, scene: SceneSummary): Promise<void> {
  const [width, height, clock] = options.small
    ? [320, 568, 12]
    : [390, scene.height ?? 844, 24];
  const frames = VARIANTS.map(
    (variant) =>
      `<iframe src="${sceneUrl}${scene.name}&${variant}&clock=${clock}" width="${width}" height="${height}" style="border: 0; border-radius: 28px"></iframe>`,
  );
  await page.setViewportSize({
    width: VARIANTS.length * (width + FRAME_GAP) + FRAME_GAP,
    height: height + 2 * FRAME_GAP,
  });
  await page.setContent(
    `<body style="display: flex; gap: ${FRAME_GAP}px; margin: ${FRAME_GAP}px; background: #c9d2d3">${frames.join("")}</body>`,
  );

  for (const frame of page.mainFrame().childFrames()) {
    const status = await frame
      .locator("body[data-scene-status]")
      .getAttribute("data-scene-status");
    if (status !== "ready") reportFailure(`${scene.name}: ${status}`);
  }
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  const path = `screenshots/${scene.name}${options.small ? ".small" : ""}.png`;
  await page.screenshot({ path });
  console.log(path);

  if (!options.axe) return;
  for (const frame of page.mainFrame().childFrames()) {
    for (const violation of await findSeriousViolations(frame))
      reportFailure(`${scene.name}: ${violation}`);
  }
}

async function findSeriousViolations(frame: Frame): Promise<string[]> {
  await frame.evaluate(axe.source);
  const { violations } = await frame.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
