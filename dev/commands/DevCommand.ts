import type { Runtime } from "@/state/createRuntime";

export interface DevCommand {
  /** A command with a label appears in the controls. Playwright can run any command by name. */
  label?: string;
  run(runtime: Runtime, argument?: unknown): unknown;
}

export type DevCommands = Record<string, DevCommand>;
