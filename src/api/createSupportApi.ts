import { type AxiosInstance, HttpStatusCode } from "axios";

import type { components } from "./schema";

export type SupportRequest = components["schemas"]["SupportRequest"];

export interface SupportApi {
  sendMessage(request: SupportRequest): Promise<void>;
}

export function createSupportApi(client: AxiosInstance): SupportApi {
  return {
    async sendMessage(request) {
      // A Wi-Fi login page answers 200, which must not count as sent.
      await client.post("/support", request, {
        validateStatus: (status) => status === HttpStatusCode.Accepted,
      });
    },
  };
}
