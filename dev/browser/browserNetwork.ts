import { createNetworkStatus } from "@/services/createNetworkStatus";

const OFFLINE_KEY = "dev.isOffline";

/** The preview's simulated connection. Its state survives a reload, as airplane mode does. */
export const browserNetwork = createNetworkStatus();

browserNetwork.setOnline(localStorage.getItem(OFFLINE_KEY) !== "true");
browserNetwork.subscribe((isOnline) => localStorage.setItem(OFFLINE_KEY, String(!isOnline)));
