import { router, type Href } from "expo-router";
import { clear } from "idb-keyval";

import { saveBrowserDatabase } from "../browser/browserDatabase";
import { browserNetwork } from "../browser/browserNetwork";
import { FILE_DATABASE } from "../browser/loadBrowserFileStore";
import type { DevCommands } from "./DevCommand";
import { DOCUMENT_COMMANDS } from "./documentCommands";
import { PHOTO_COMMANDS } from "./photoCommands";
import { SHARED_COMMANDS } from "./sharedCommands";
import { STREET_VIEW_COMMANDS } from "./streetViewCommands";

export const BROWSER_COMMANDS: DevCommands = {
  ...SHARED_COMMANDS,
  ...DOCUMENT_COMMANDS,
  ...PHOTO_COMMANDS,
  ...STREET_VIEW_COMMANDS,
  goOffline: { label: "Go offline", run: () => browserNetwork.setOnline(false) },
  goOnline: { label: "Go online", run: () => browserNetwork.setOnline(true) },
  navigate: { run: (_runtime, href) => router.navigate(href as Href) },
  saveDatabase: { run: saveBrowserDatabase },
  reset: {
    label: "Erase everything",
    async run() {
      await saveBrowserDatabase();
      await Promise.all([clear(), clear(FILE_DATABASE)]);
      localStorage.clear();
      location.assign("/");
    },
  },
};
