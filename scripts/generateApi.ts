import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";

import openapiTypescript, { astToString } from "openapi-typescript";
import { format, resolveConfig } from "prettier";

import { findPython, SERVER_DIRECTORY } from "../dev/backend/python";

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, "openapi.json");
const TYPES_PATH = path.join(__dirname, "../src/api/schema.d.ts");
const TYPES_HEADER = "// Generated from server/openapi.json by `npm run generate:api`.\n\n";

async function writeFormatted(filepath: string, source: string): Promise<void> {
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(source, { ...options, filepath }));
}

async function generateApi(): Promise<void> {
  const document = execFileSync(findPython(), ["-m", "roamink.openapi"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  });
  const types = await openapiTypescript(document, { defaultNonNullable: false });
  await writeFormatted(DOCUMENT_PATH, document);
  await writeFormatted(TYPES_PATH, TYPES_HEADER + astToString(types));
}

void generateApi();
