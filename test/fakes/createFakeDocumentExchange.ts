import type { DocumentExchange } from "@/services/DocumentExchange";

export function createFakeDocumentExchange(): DocumentExchange {
  return {};
}
