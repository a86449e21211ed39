import { setDocumentFault, type DocumentFault } from "../browser/browserDocumentExchange";
import type { DevCommands } from "./DevCommand";

export const DOCUMENT_COMMANDS: DevCommands = {
  /** Takes a `DocumentFault` for exports, backups and restores. */
  setDocumentFault: { run: (_runtime, fault) => setDocumentFault(fault as DocumentFault) },
};
