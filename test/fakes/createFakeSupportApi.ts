import { ApiError } from "@/api/ApiError";
import type { SupportApi, SupportRequest } from "@/api/createSupportApi";
import type { NetworkStatus } from "@/services/NetworkStatus";

export function createFakeSupportApi(
  network: NetworkStatus,
): SupportApi & { requests: SupportRequest[] } {
  const requests: SupportRequest[] = [];
  return {
    requests,
    async sendMessage(request) {
      if (!network.isOnline()) throw new ApiError("unreachable", "The network is offline");
      requests.push(request);
    },
  };
}
