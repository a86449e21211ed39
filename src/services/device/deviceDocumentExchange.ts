import type { DocumentExchange } from "@/services/DocumentExchange";

export const deviceDocumentExchange: DocumentExchange = {};
