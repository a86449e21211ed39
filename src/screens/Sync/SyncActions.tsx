import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useSyncController } from "@/features/sync/useSync";
import type { SyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";

import { useSessionActions } from "./useSessionActions";

const REASON_TONES = {
  cancelled: "neutral",
  failed: "danger",
  unreachable: "warning",
  revoked: "warning",
} as const;

/** The footer: the main action of the current session. */
export function SyncActions({ summary }: { summary: SyncSummary }): ReactElement {
  const controller = useSyncController();
  const { confirmJournal, signOut } = useSessionActions();
  const { session, condition, signOutReason } = summary;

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
        <>
          {signOutReason && (
            <Banner
              tone={REASON_TONES[signOutReason]}
              title={translate(`sync.signOutReasons.${signOutReason}.title`)}
              message={translate(`sync.signOutReasons.${signOutReason}.message`)}
            />
          )}
          <Button
            label={translate("sync.signIn")}
            isLoading={session !== "signedOut"}
            onPress={controller.beginSignIn}
          />
        </>
      );
  }
}
