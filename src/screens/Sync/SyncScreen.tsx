import { router } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Screen } from "@/components/Screen";
import { useSyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { FactsCard } from "./FactsCard";
import { SignedInDetails } from "./SignedInDetails";
import { SyncActions } from "./SyncActions";
import { SyncHero } from "./SyncHero";

const REASON_TONES = {
  cancelled: "neutral",
  failed: "danger",
  unreachable: "warning",
  revoked: "warning",
} as const;

export function SyncScreen(): ReactElement {
  const summary = useSyncSummary();
  const { session, signOutReason } = summary;

  return (
    <Screen
      title={translate("sync.title")}
      onBack={router.back}
      footer={<SyncActions summary={summary} />}
      contentStyle={{ gap: SPACING.lg }}
    >
      <SyncHero summary={summary} />
      {signOutReason && (
        <Banner
          tone={REASON_TONES[signOutReason]}
          title={translate(`sync.signOutReasons.${signOutReason}.title`)}
          message={translate(`sync.signOutReasons.${signOutReason}.message`)}
        />
      )}
      {session === "signedIn" ? (
        <SignedInDetails summary={summary} />
      ) : (
        <FactsCard topic={session === "confirmingJournal" ? "anotherJournal" : "signIn"} />
      )}
    </Screen>
  );
}
