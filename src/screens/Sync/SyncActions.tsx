import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useSyncController } from "@/features/sync/useSync";
import type { SyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";

import { useSessionActions } from "./useSessionActions";

/** The footer: the main action of the current session. */
export function SyncActions({ summary }: { summary: SyncSummary }): ReactElement {
  const controller = useSyncController();
  const { confirmJournal, signOut } = useSessionActions();
  const { session, condition } = summary;

  switch (session) {
    case "signedIn":
      return (
        <Button
          label={translate("sync.syncNow")}
          icon={RefreshCw}
          isLoading={condition === "syncing"}
          isDisabled={condition === "offline"}
          onPress={controller.syncNow}
        />
      );
    case "confirmingJournal":
      return (
        <>
          <Button label={translate("sync.merge")} onPress={confirmJournal} />
          <Button variant="text" label={translate("sync.declineMerge")} onPress={signOut} />
        </>
      );
    case "awaitingBrowser":
      return (
        <>
          <Button label={translate("sync.reopenBrowser")} onPress={controller.beginSignIn} />
          <Button
            variant="text"
            label={translate("common.cancel")}
            onPress={() => controller.completeSignIn({ error: "cancelled" })}
          />
        </>
      );
    default:
      return (
        <Button
          label={translate("sync.signIn")}
          isLoading={session !== "signedOut"}
          onPress={controller.beginSignIn}
        />
      );
  }
}
