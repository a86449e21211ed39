import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "../..");

/** Reads by path, because the source packages do not export their data files. */
export function readSourceText(packagePath: string): string {
  return readFileSync(path.join(import.meta.dirname, "node_modules", packagePath), "utf8");
}

export function readSourceJson<T>(packagePath: string): T {
  return JSON.parse(readSourceText(packagePath)) as T;
}

/** Writes `text` to a repository-relative path, compressed when the path ends in `.gz`. */
export function writeText(relativePath: string, text: string): void {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  const bytes = relativePath.endsWith(".gz") ? gzipSync(text, { level: 9 }) : Buffer.from(text);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, bytes);
  console.log(`${relativePath}: ${Math.round(bytes.length / 1000)} kB`);
}

export function writeJson(relativePath: string, value: unknown): void {
  writeText(relativePath, `${JSON.stringify(value)}\n`);
}
