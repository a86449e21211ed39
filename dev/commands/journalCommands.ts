import type { DevCommands } from "./DevCommand";

export const JOURNAL_COMMANDS: DevCommands = {};
