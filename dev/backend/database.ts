import { spawnSync } from "node:child_process";
import path from "node:path";

import { findPython } from "./python";
import { SetupError } from "./SetupError";

const DEFAULT_DATABASE_URL = "postgresql:///roamink_dev";
const SCRIPT_PATH = path.join(__dirname, "manage_database.py");

/** DATABASE_URL or the local default, with the database replaced by `databaseName` if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function manageDatabase(action: "create" | "drop", databaseUrl: string): void {
  const { status, stderr } = spawnSync(findPython(), [SCRIPT_PATH, action, databaseUrl], {
    encoding: "utf8",
  });
  if (status !== 0) {
    throw new SetupError(
      `Cannot ${action} the database: ${stderr.trim()}\n` +
        "Start PostgreSQL and allow your user to create databases " +
        '(on Linux: sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL.',
    );
  }
}
