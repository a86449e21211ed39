import Constants from "expo-constants";

export function getAppVersion(): string | null {
  return Constants.expoConfig?.version ?? null;
}
