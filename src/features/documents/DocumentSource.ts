import type { ReportProgress } from "@/lib/ReportProgress";
import type { WriteText } from "@/services/DocumentExchange";
import type { Runtime } from "@/state/createRuntime";

/** One kind of file that the app can write from the journal. */
export interface DocumentSource {
  /** The file is named `<baseName>-<date>.<extension>`. */
  baseName: string;
  extension: string;
  mimeType: string;
  write(runtime: Runtime, writeText: WriteText, reportProgress: ReportProgress): Promise<void>;
}
