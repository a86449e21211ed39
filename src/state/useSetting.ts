import { useStore } from "zustand";

import type { Settings } from "./settingsSchema";
import { useRuntime } from "./useRuntime";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().stores.settings, (settings) => settings[key]);
}
