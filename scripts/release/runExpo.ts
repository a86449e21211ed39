import { execFileSync } from "node:child_process";

// The checks build nothing that runs, so any value satisfies the required settings.
const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.example.org",
  GOOGLE_MAPS_IOS_API_KEY: "placeholder",
  GOOGLE_MAPS_ANDROID_API_KEY: "placeholder",
};

export function runExpo(commandArguments: string[], projectDirectory: string): void {
  execFileSync("npx", ["expo", ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...PLACEHOLDER_SETTINGS },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
