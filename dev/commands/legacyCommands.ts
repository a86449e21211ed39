import { reloadAppAsync } from "expo";

import { LEGACY_STORAGE_KEY } from "@/features/migration/readLegacyStore";
import type { Runtime } from "@/state/createRuntime";

import { generateLegacyEntries } from "../sample/generateLegacyEntries";
import type { DevCommand, DevCommands } from "./DevCommand";

async function setLegacyStore({ services, stores }: Runtime, text: unknown): Promise<void> {
  await services.keyValueStorage.setItem(LEGACY_STORAGE_KEY, String(text));
  await stores.settings.update({ migrationDone: false });
}

function createRelaunchCommand(label: string, createText: () => string): DevCommand {
  return {
    label,
    async run(runtime) {
      await setLegacyStore(runtime, createText());
      await reloadAppAsync();
    },
  };
}

export const LEGACY_COMMANDS: DevCommands = {
  /** Takes the stored text. The next launch migrates it. */
  setLegacyStore: { run: setLegacyStore },
  launchWithLegacyStore: createRelaunchCommand("Relaunch with 200 legacy places", () =>
    JSON.stringify(generateLegacyEntries(200)),
  ),
  launchWithUnreadableLegacyStore: createRelaunchCommand(
    "Relaunch with an unreadable legacy store",
    () => '[{"name":',
  ),
};
