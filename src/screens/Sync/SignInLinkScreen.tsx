import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useSyncController } from "@/features/sync/useSync";
import { translate } from "@/locales/translate";

/** Receives the browser's redirect, and hands over to the Sync screen, which shows the outcome. */
export function SignInLinkScreen(): ReactElement {
  const controller = useSyncController();
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();

  // On a cold start, the navigator is not ready until the screen has focus.
  useFocusEffect(
    useCallback(() => {
      void controller.completeSignIn({ code, error });
      router.dismissTo("/sync");
    }, [controller, code, error]),
  );

  return (
    <Screen>
      <EmptyState isLoading title={translate("sync.headlines.signingIn")} />
    </Screen>
  );
}
