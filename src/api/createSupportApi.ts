import type { AxiosInstance } from "axios";

export type SupportApi = object;

export function createSupportApi(client: AxiosInstance): SupportApi {
  return { client };
}
