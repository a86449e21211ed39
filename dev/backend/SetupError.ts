/** A missing prerequisite. Its message says what to do, so no stack is printed. */
export class SetupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
