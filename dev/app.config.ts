import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "../app.config";

// The browser preview needs no Google key. A development build without one shows a blank map.
const config = createAppConfig((name) => process.env[name] ?? "unset");

export default {
  ...config,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
} satisfies ExpoConfig;
