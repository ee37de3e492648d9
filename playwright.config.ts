import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 5183);

export default defineConfig({
  testDir: "__tests__/e2e",
  testMatch: "*.spec.ts",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    timezoneId: "Asia/Riyadh",
    viewport: { width: 1100, height: 900 },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
  },
});
