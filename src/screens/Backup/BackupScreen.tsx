import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Screen } from "@/components/Screen";
import { countMissingThumbnails } from "@/db/countMissingThumbnails";
import { backupSource } from "@/features/backup/backupSource";
import { ShareStatus } from "@/features/documents/ShareStatus";
import { useDocumentShare } from "@/features/documents/useDocumentShare";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { BackupOverview } from "./BackupOverview";
import { RestorePreview } from "./RestorePreview";
import { RestoreStatus } from "./RestoreStatus";
import { useRestore } from "./useRestore";

export function BackupScreen(): ReactElement {
  const { journal } = useRuntime();
  const gate = usePremiumGate();
  const documentShare = useDocumentShare(backupSource);
  const restoration = useRestore();
  const [missingThumbnailCount, setMissingThumbnailCount] = useState(0);

  async function requestBackup(): Promise<void> {
    if (!(await gate.ensurePremium("backup", { opensSystemSheet: true }))) return;
    const count = countMissingThumbnails(journal.database);
    if (count > 0) setMissingThumbnailCount(count);
    else await documentShare.start();
  }

  async function confirmBackup(): Promise<void> {
    setMissingThumbnailCount(0);
    await documentShare.start();
  }

  if (restoration.state?.status === "preview") {
    const { backup } = restoration.state;
    return (
      <RestorePreview
        backup={backup}
        onRestore={(choice) => restoration.restore(backup, choice)}
        onCancel={restoration.dismiss}
      />
    );
  }

  function renderBody(): ReactElement {
    if (restoration.state) return <RestoreStatus {...restoration} state={restoration.state} />;
    const { state } = documentShare;
    if (!state)
      return <BackupOverview onBackUp={requestBackup} onRestore={restoration.chooseFile} />;
    return (
      <ShareStatus {...documentShare} state={state} start={requestBackup} textKey="backup.create" />
    );
  }

  return (
    <Screen title={translate("backup.title")} onBack={router.back}>
      {renderBody()}
      <ConfirmDialog
        isVisible={missingThumbnailCount > 0}
        title={translate("backup.missingPhotos.title", { count: missingThumbnailCount })}
        message={translate("backup.missingPhotos.message")}
        confirmLabel={translate("backup.missingPhotos.confirm")}
        cancelLabel={translate("backup.missingPhotos.cancel")}
        onConfirm={confirmBackup}
        onCancel={() => setMissingThumbnailCount(0)}
      />
    </Screen>
  );
}
