import type { DevCommands } from "./DevCommand";

export const BILLING_COMMANDS: DevCommands = {};
