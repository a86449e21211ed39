import { setStreetViewResult } from "../browser/browserStreetView";
import type { DevCommands } from "./DevCommand";

export const STREET_VIEW_COMMANDS: DevCommands = {
  enableStreetView: { label: "Street view: found", run: () => setStreetViewResult("found") },
  disableStreetView: { label: "Street view: none", run: () => setStreetViewResult("none") },
  stallStreetView: { run: () => setStreetViewResult("loading") },
};
