import type { ReportProgress } from "@/lib/ReportProgress";

const BATCH_SIZE = 250;

export async function writeInBatches<Item>(
  items: readonly Item[],
  writeBatch: (batch: Item[], startIndex: number) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    writeBatch(batch, startIndex);
    await reportProgress(startIndex + batch.length, items.length);
  }
}
