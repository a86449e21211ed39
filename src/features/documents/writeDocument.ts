import { toCalendarDate } from "@/lib/calendarDate";
import type { ReportProgress } from "@/lib/ReportProgress";
import type { OutgoingDocument } from "@/services/DocumentExchange";
import type { Runtime } from "@/state/createRuntime";

import type { DocumentSource } from "./DocumentSource";

export async function writeDocument(
  runtime: Runtime,
  source: DocumentSource,
  reportProgress: ReportProgress,
): Promise<OutgoingDocument> {
  const { clock, documents } = runtime.services;
  const fileName = `${source.baseName}-${toCalendarDate(clock.now())}.${source.extension}`;
  return documents.write(fileName, (writeText) => source.write(runtime, writeText, reportProgress));
}
