import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from "./e2e/support/addresses";
import { findChromium } from "./scripts/findChromium";

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  globalSetup: "./e2e/support/buildPreviewBundle.ts",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "benchmarks", testDir: "e2e/benchmarks", timeout: 1_800_000 },
    { name: "audit", testDir: "e2e/screenshots", use: { viewport: { width: 320, height: 568 } } },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `node --import tsx dev/backend/serve.ts --port ${API_PORT} --preview-origin ${PREVIEW_URL}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    },
    {
      command: `expo start dev --dev-client --offline --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/status`,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_METRO_LAZY: "1" },
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
