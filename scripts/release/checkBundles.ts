import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|node_modules\/(leaflet|sql\.js|idb-keyval|react-native-web|expo-dev-client)\//;

/** Exports both phone bundles and checks their source maps for development code. */
export function checkBundles(projectDirectory: string, outputDirectory: string): void {
  runExpo(
    ["export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory],
    projectDirectory,
  );

  for (const platform of ["ios", "android"]) {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    const sources = readdirSync(directory)
      .filter((name) => name.endsWith(".map"))
      .flatMap(
        (name): string[] => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources,
      );

    assert(sources.includes("/src/App.tsx"), `The ${platform} bundle lacks /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
      `The ${platform} bundle holds development code`,
    );
    console.log(`${platform}: ${sources.length} modules, none for development`);
  }
}
