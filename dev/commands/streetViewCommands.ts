import type { DevCommands } from "./DevCommand";

export const STREET_VIEW_COMMANDS: DevCommands = {};
