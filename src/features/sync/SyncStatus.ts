import type { EngineStatus } from "./startSyncEngine";

export type SyncSession =
  | "loading"
  | "signedOut"
  /** A request that starts or finishes a sign-in is in flight. */
  | "signingIn"
  | "awaitingBrowser"
  /** Signed in to a journal other than the last one; nothing syncs until the user confirms. */
  | "confirmingJournal"
  | "signedIn";

/** Why the phone is signed out, when the user did not sign out. */
export type SignOutReason = "cancelled" | "failed" | "unreachable" | "revoked";

export interface SyncStatus extends EngineStatus {
  session: SyncSession;
  signOutReason: SignOutReason | null;
}
