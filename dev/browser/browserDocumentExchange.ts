import type { DocumentExchange } from "@/services/DocumentExchange";

export const browserDocumentExchange: DocumentExchange = {};
