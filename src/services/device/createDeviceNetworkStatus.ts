import NetInfo from "@react-native-community/netinfo";

import { createNetworkStatus } from "../createNetworkStatus";
import type { NetworkStatus } from "../NetworkStatus";

export function createDeviceNetworkStatus(): NetworkStatus {
  // NetInfo's reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const status = createNetworkStatus();
  NetInfo.addEventListener(({ isConnected }) => status.setOnline(isConnected !== false));
  return status;
}
