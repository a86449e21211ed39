import { useSnackbar } from "@/components/useSnackbar";
import { useSyncController } from "@/features/sync/useSync";
import { translate } from "@/locales/translate";

type SessionActions = Record<"confirmJournal" | "signOut" | "deleteCloudCopy", () => Promise<void>>;

/** Returns the controller's fallible actions, with their outcome shown in a snackbar. */
export function useSessionActions(): SessionActions {
  const controller = useSyncController();
  const snackbar = useSnackbar();

  function showFailure(): void {
    snackbar.show({
      tone: "danger",
      title: translate("sync.actionFailed"),
      detail: translate("sync.actionFailedDetail"),
    });
  }

  function showDeletionOutcome(outcome: "done" | "failed"): void {
    snackbar.show({
      tone: outcome === "done" ? "success" : "danger",
      title: translate(`sync.deleteCloudCopy.${outcome}`),
      detail: translate(`sync.deleteCloudCopy.${outcome}Detail`),
    });
  }

  return {
    confirmJournal: () => controller.confirmJournal().catch(showFailure),
    signOut: () => controller.signOut().catch(showFailure),
    deleteCloudCopy: () =>
      controller.deleteCloudCopy().then(
        () => showDeletionOutcome("done"),
        () => showDeletionOutcome("failed"),
      ),
  };
}
