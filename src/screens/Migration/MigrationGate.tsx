import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { translate } from "@/locales/translate";

import { MigrationLayout } from "./MigrationLayout";
import { MigrationProgress } from "./MigrationProgress";
import { MigrationSummary } from "./MigrationSummary";
import { useMigration } from "./useMigration";

/** Defers the app, with its sync and photo clean-up, until the legacy store is migrated. */
export function MigrationGate({ children }: PropsWithChildren): ReactNode {
  const { state, progress, retry, close } = useMigration();
  const continueLabel = translate("migration.continue");

  switch (state.status) {
    case "closed":
      return children;
    case "running":
      // A fresh install, which has no legacy store, passes through here and must not see the screen.
      return progress?.totalCount ? <MigrationProgress {...progress} /> : <Screen>{null}</Screen>;
    case "done":
      return (
        <MigrationLayout
          title={translate("migration.done.title", { count: state.result.placeCount })}
          message={state.result.placeCount > 0 ? translate("migration.done.message") : undefined}
          footer={<Button label={continueLabel} onPress={close} />}
        >
          <MigrationSummary {...state.result} />
        </MigrationLayout>
      );
    case "failed":
      return (
        <MigrationLayout
          title={translate("migration.failed.title")}
          message={translate(`migration.failed.${state.isStorageFull ? "storageFull" : "message"}`)}
          footer={
            <>
              <Button label={translate("common.retry")} onPress={retry} />
              <Button variant="text" label={continueLabel} onPress={close} />
            </>
          }
        />
      );
  }
}
