import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundles } from "./checkBundles";
import { checkPermissions } from "./checkPermissions";

const projectDirectory = path.join(__dirname, "../..");
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "roamink-release-"));

try {
  checkPermissions(projectDirectory, path.join(temporaryDirectory, "prebuild"));
  checkBundles(projectDirectory, path.join(temporaryDirectory, "bundles"));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
