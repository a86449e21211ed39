import { createStore, type StoreApi } from "zustand/vanilla";

import { hasErrorCode, isAccessDenied } from "@/api/ApiError";
import type { Unsubscribe } from "@/lib/createEmitter";
import type { Runtime } from "@/state/createRuntime";

import {
  prepareSignInToken,
  readInstall,
  removeInstall,
  revokeInstall,
  writeInstall,
} from "./installStorage";
import { startSyncEngine, type SyncEngine } from "./startSyncEngine";
import type { SignOutReason, SyncSession, SyncStatus } from "./SyncStatus";

/** The query parameters of the /sign-in link. */
export interface SignInLink {
  code?: string;
  error?: string;
}

export interface SyncController {
  status: StoreApi<SyncStatus>;
  /** Resumes the stored sign-in, and returns the function that stops all background work. */
  start(): Unsubscribe;
  /** These three report their outcome through `status` and never reject. */
  beginSignIn(): Promise<void>;
  completeSignIn(link: SignInLink): Promise<void>;
  syncNow(): Promise<void>;
  /** These three reject, with the session unchanged, when they fail. */
  confirmJournal(): Promise<void>;
  signOut(): Promise<void>;
  deleteCloudCopy(): Promise<void>;
}

/** Owns the sign-in, and runs the sync engine for as long as the phone is signed in. */
export function createSyncController(runtime: Runtime): SyncController {
  const { services, stores } = runtime;
  const status = createStore<SyncStatus>(() => buildStatus("loading"));
  let engine: SyncEngine | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations run in turn, because the link, a launch and a foreground event can coincide. */
  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    // A caller that awaits `result` still sees its rejection.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function setSession(session: SyncSession, signOutReason?: SignOutReason): void {
    engine?.stop();
    engine = null;
    status.setState(buildStatus(session, signOutReason));
  }

  function startEngine(token: string): void {
    setSession("signedIn");
    engine = startSyncEngine({
      runtime,
      token,
      onStatusChange: status.setState,
      onAccessDenied: endRevokedSession,
    });
  }

  function endRevokedSession(): void {
    setSession("signedOut", "revoked");
    void enqueue(() => removeInstall(services));
  }

  async function resumeSession(): Promise<void> {
    if (engine) return;
    try {
      const install = await readInstall(services);
      const { journalId } = stores.sync.getState();
      // Without a journalId, the token is one that the iOS keychain kept through an uninstall.
      if (install?.stage === "bound" && journalId !== null) {
        if (install.journalId === journalId) startEngine(install.token);
        else setSession("confirmingJournal");
      }
    } finally {
      if (status.getState().session === "loading") setSession("signedOut");
    }
  }

  async function revokeRetiredInstall(): Promise<void> {
    const install = await readInstall(services);
    if (install?.stage === "retired") await revokeInstall(services, install);
  }

  /** A failure of either step is retried on the next foreground or reconnect. */
  function refreshSession(): void {
    void enqueue(resumeSession);
    void enqueue(revokeRetiredInstall);
  }

  async function adoptJournal(journalId: string): Promise<void> {
    await stores.settings.update({ lastSyncAt: null });
    await stores.sync.update({ journalId, changeTag: null });
  }

  async function openSignInPage(): Promise<void> {
    const token = await prepareSignInToken(services);
    const url = await services.syncApi.startSignIn(token, services.signInBrowser.redirectUri);
    await services.signInBrowser.openUrl(url);
    setSession("awaitingBrowser");
  }

  async function redeemLink({ code, error }: SignInLink): Promise<void> {
    const install = await readInstall(services);
    if (!code || install?.stage !== "unbound") {
      return setSession("signedOut", error === "cancelled" ? "cancelled" : "failed");
    }
    const journalId = await services.syncApi.exchangeCode(install.token, code);
    if (stores.sync.getState().journalId === null) await adoptJournal(journalId);
    await writeInstall(services, { stage: "bound", token: install.token, journalId });
    await resumeSession();
  }

  function runSignInStep(step: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      // A repeated or forged link must not end a session, even before `start` has resumed it.
      await resumeSession();
      const { session } = status.getState();
      if (session === "signedIn" || session === "confirmingJournal") return;
      setSession("signingIn");
      await step();
    }).catch((error: unknown) => {
      const isUnreachable = hasErrorCode(error, "unreachable", "service_unavailable");
      setSession("signedOut", isUnreachable ? "unreachable" : "failed");
    });
  }

  async function confirmJournal(): Promise<void> {
    const install = await readInstall(services);
    if (install?.stage !== "bound" || engine) return;
    await adoptJournal(install.journalId);
    startEngine(install.token);
  }

  async function retireInstall(): Promise<void> {
    const install = await readInstall(services);
    if (install) await writeInstall(services, { stage: "retired", token: install.token });
    setSession("signedOut");
    void enqueue(revokeRetiredInstall);
  }

  async function deleteCloudCopy(): Promise<void> {
    const install = await readInstall(services);
    if (!install) throw new Error("deleteCloudCopy requires a signed-in install");
    await services.syncApi.deleteJournal(install.token).catch((error: unknown) => {
      if (isAccessDenied(error)) endRevokedSession();
      throw error;
    });
    setSession("signedOut");
    // The cursor stays: its 410 at the next sign-in requeues the whole journal.
    // If the removal fails, the token's next request gets 401, which repeats it.
    await removeInstall(services).catch(() => undefined);
  }

  return {
    status,
    start() {
      refreshSession();
      const subscriptions = [
        services.lifecycle.subscribeToForeground(refreshSession),
        services.network.subscribe(refreshSession),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        void enqueue(async () => setSession("loading"));
      };
    },
    beginSignIn: () => runSignInStep(openSignInPage),
    completeSignIn: (link) => runSignInStep(() => redeemLink(link)),
    async syncNow() {
      await lastOperation;
      await engine?.syncNow();
    },
    confirmJournal: () => enqueue(confirmJournal),
    signOut: () => enqueue(retireInstall),
    deleteCloudCopy: () => enqueue(deleteCloudCopy),
  };
}

function buildStatus(session: SyncSession, signOutReason?: SignOutReason): SyncStatus {
  return { session, signOutReason: signOutReason ?? null, progress: null, failure: null };
}
