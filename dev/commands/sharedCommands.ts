import { BILLING_COMMANDS } from "./billingCommands";
import { DATABASE_COMMANDS } from "./databaseCommands";
import type { DevCommands } from "./DevCommand";
import { JOURNAL_COMMANDS } from "./journalCommands";
import { LEGACY_COMMANDS } from "./legacyCommands";

/** The commands that work on a phone and in the browser. */
export const SHARED_COMMANDS: DevCommands = {
  ...JOURNAL_COMMANDS,
  ...DATABASE_COMMANDS,
  ...BILLING_COMMANDS,
  ...LEGACY_COMMANDS,
};
