import { setStorageFault, type StorageFault } from "../browser/storageFault";
import type { DevCommands } from "./DevCommand";

export const DOCUMENT_COMMANDS: DevCommands = {
  /** Takes a `StorageFault` for exports, backups, restores and photo files. */
  setStorageFault: { run: (_runtime, fault) => setStorageFault(fault as StorageFault) },
};
