import type { SupportApi } from "@/api/createSupportApi";

export function createFakeSupportApi(_network: unknown): SupportApi {
  return {};
}
