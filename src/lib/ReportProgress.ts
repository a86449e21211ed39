/** Lets the screen redraw during long work. It rejects once the work is cancelled. */
export type ReportProgress = (completedCount: number, totalCount: number) => Promise<void>;
