// Usage: npm run generate:icons
// Renders assets/icon/icon.svg to the iOS app icon and launch screen images.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "../chromium";

const CATALOG_DIRECTORY = "ios/Bukoor/Resources/Images.xcassets";
const IMAGES = [
  // App Store Connect rejects an icon that has an alpha channel.
  { path: "AppIcon.appiconset/AppIcon.png", size: 1024, hiddenLayer: null },
  {
    path: "LaunchBackground.imageset/LaunchBackground.png",
    size: 256,
    hiddenLayer: "foreground",
  },
  {
    path: "LaunchLogo.imageset/LaunchLogo.png",
    size: 840,
    hiddenLayer: "background",
  },
];

const svg = readFileSync("assets/icon/icon.svg", "utf8");
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const { path, size, hiddenLayer } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({
      path: `${CATALOG_DIRECTORY}/${path}`,
      style: hiddenLayer ? `#${hiddenLayer} { display: none }` : undefined,
      omitBackground: hiddenLayer === "background",
    });
  }
} finally {
  await browser.close();
}
