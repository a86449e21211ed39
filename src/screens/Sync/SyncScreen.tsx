import { router } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { useSyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";

import { BenefitsCard } from "./BenefitsCard";
import { SignedInDetails } from "./SignedInDetails";
import { SyncActions } from "./SyncActions";
import { SyncHero } from "./SyncHero";

export function SyncScreen(): ReactElement {
  const summary = useSyncSummary();
  const { session } = summary;
  const hasBenefits = session !== "signedIn" && session !== "confirmingJournal";

  return (
    <Screen
      title={translate("sync.title")}
      onBack={router.back}
      footer={<SyncActions summary={summary} />}
    >
      {session !== "loading" && <SyncHero summary={summary} />}
      {session !== "loading" && hasBenefits && <BenefitsCard />}
      {session === "signedIn" && <SignedInDetails summary={summary} />}
    </Screen>
  );
}
