import { browserPhotoLibrary } from "../photos/browserPhotoLibrary";
import type { SimulatedAsset, SimulatedLibraryState } from "../photos/createSimulatedLibrary";
import { generateAssets, SAMPLE_ASSETS } from "../photos/sampleAssets";
import type { DevCommand, DevCommands } from "./DevCommand";

const { configure } = browserPhotoLibrary;

function createPreset(label: string, changes: Partial<SimulatedLibraryState>): DevCommand {
  return { label, run: () => configure(changes) };
}

export const PHOTO_COMMANDS: DevCommands = {
  resetPhotoAccess: createPreset("Photos: not yet asked", { permission: "undetermined" }),
  grantPhotoAccess: createPreset("Photos: full access", { permission: "granted" }),
  limitPhotoAccess: createPreset("Photos: limited access", {
    permission: "limited",
    sharedAssetCount: 2,
  }),
  denyPhotoAccess: createPreset("Photos: denied", { permission: "denied" }),
  loadSampleLibrary: createPreset("Photos: sample library", { assets: SAMPLE_ASSETS }),
  loadEmptyLibrary: createPreset("Photos: empty library", { assets: [] }),
  loadLargeLibrary: {
    label: "Photos: 50,000 photos",
    run: () => configure({ assets: generateAssets(50_000) }),
  },
  configurePhotoLibrary: {
    run: (_runtime, changes) => configure(changes as Partial<SimulatedLibraryState>),
  },
  /** The argument maps asset ids to faults. */
  setPhotoFaults: {
    run(_runtime, argument) {
      const faults = argument as Record<string, SimulatedAsset["fault"]>;
      configure({ assets: SAMPLE_ASSETS.map((asset) => ({ ...asset, fault: faults[asset.id] })) });
    },
  },
};
