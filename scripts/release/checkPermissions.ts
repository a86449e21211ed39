import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_MEDIA_LOCATION",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
// Libraries' own manifests can add these at build time, unless the app's manifest removes them.
const EXPECTED_BLOCKED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "READ_MEDIA_AUDIO",
  "READ_MEDIA_VIDEO",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
];

function checkAndroidManifest(manifest: string): void {
  const tags = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)];
  const getNames = (isBlocked: boolean) =>
    tags
      .filter(([tag]) => tag.includes('tools:node="remove"') === isBlocked)
      .map(([, name]) => name)
      .sort();
  assert.deepEqual(getNames(false), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(getNames(true), EXPECTED_BLOCKED_PERMISSIONS);
}

function checkInfoPlist(plist: string): void {
  // expo-dev-launcher adds the local network key, with a build phase that strips it from a release.
  assert.deepEqual(plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g), [
    "NSPhotoLibraryUsageDescription",
  ]);
  assert.match(plist, /NSPhotoLibraryUsageDescription<\/key>\s*<string>Roamink reads/);
}

/** Prebuilds a copy of the project and checks that it asks for photos only. */
export function checkPermissions(projectDirectory: string, outputDirectory: string): void {
  for (const name of ["package.json", "app.config.ts", "assets/images"]) {
    cpSync(path.join(projectDirectory, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(projectDirectory, "node_modules"),
    path.join(outputDirectory, "node_modules"),
  );
  runExpo(["prebuild", "--no-install"], outputDirectory);

  const readOutput = (name: string) => readFileSync(path.join(outputDirectory, name), "utf8");
  checkAndroidManifest(readOutput("android/app/src/main/AndroidManifest.xml"));
  checkInfoPlist(readOutput("ios/Roamink/Info.plist"));
  console.log("Permissions: photos only; no device location, camera or microphone");
}
