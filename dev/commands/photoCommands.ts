import type { DevCommands } from "./DevCommand";

export const PHOTO_COMMANDS: DevCommands = {};
