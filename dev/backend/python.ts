import { existsSync } from "node:fs";
import path from "node:path";

import { SetupError } from "./SetupError";

export const SERVER_DIRECTORY = path.join(__dirname, "../../server");

export function findPython(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, ".venv/bin/python");
  if (!existsSync(pythonPath)) {
    throw new SetupError(
      "The Python environment server/.venv is missing. Run: poetry -C server install",
    );
  }
  return pythonPath;
}
