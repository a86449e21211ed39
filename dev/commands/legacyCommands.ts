import type { DevCommands } from "./DevCommand";

export const LEGACY_COMMANDS: DevCommands = {};
