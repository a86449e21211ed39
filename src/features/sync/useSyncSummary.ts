import { findRejectedRecords, type RejectedRecord } from "@/db/findRejectedRecords";
import { countPendingChanges } from "@/db/syncQueue";
import { countPendingUploads } from "@/db/thumbnailQueue";
import { translate } from "@/locales/translate";
import { useIsOnline } from "@/state/useIsOnline";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

import type { SyncSession, SyncStatus } from "./SyncStatus";
import { useSyncStatus } from "./useSync";

/** The one state that the Sync screen and the Settings row lead with. */
export type SyncCondition =
  | Exclude<SyncSession, "signedIn">
  | NonNullable<SyncStatus["failure"]>
  | "offline"
  | "syncing"
  | "rejected"
  | "waiting"
  | "synced";

interface SyncBacklog {
  pendingCount: number;
  rejectedRecords: RejectedRecord[];
}

export interface SyncSummary extends SyncStatus, SyncBacklog {
  condition: SyncCondition;
  headline: string;
}

const BACKLOG_QUERY: JournalQuery<SyncBacklog> = {
  read: ({ database }) => ({
    pendingCount: countPendingChanges(database) + countPendingUploads(database),
    rejectedRecords: findRejectedRecords(database),
  }),
  isAffectedBy: () => true,
};

// Every record of a signed-out phone is pending, so counting them would slow each write.
const NO_BACKLOG_QUERY: JournalQuery<SyncBacklog> = {
  read: () => ({ pendingCount: 0, rejectedRecords: [] }),
  isAffectedBy: () => false,
};

export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const backlog = useJournalQuery(status.session === "signedIn" ? BACKLOG_QUERY : NO_BACKLOG_QUERY);
  const condition = selectCondition(status, backlog, isOnline);
  const count = condition === "rejected" ? backlog.rejectedRecords.length : backlog.pendingCount;
  const isWaitingOffline = condition === "offline" && count > 0;
  const headline = translate(`sync.headlines.${isWaitingOffline ? "waiting" : condition}`, {
    count,
  });
  return { ...status, ...backlog, condition, headline };
}

function selectCondition(
  status: SyncStatus,
  backlog: SyncBacklog,
  isOnline: boolean,
): SyncCondition {
  if (status.session !== "signedIn") return status.session;
  if (!isOnline) return "offline";
  if (status.progress) return "syncing";
  if (status.failure) return status.failure;
  if (backlog.rejectedRecords.length > 0) return "rejected";
  return backlog.pendingCount > 0 ? "waiting" : "synced";
}
