import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useAnnouncement } from "@/components/useAnnouncement";
import type { RestoreResult } from "@/features/backup/restoreBackup";
import { TaskFailure } from "@/features/documents/TaskFailure";
import { TaskProgress } from "@/features/documents/TaskProgress";
import { useShowOnMap } from "@/features/map/useShowOnMap";
import { translate } from "@/locales/translate";

import type { Restore, RestoreState } from "./useRestore";

export function RestoreStatus(props: Restore & { state: RestoreState }): ReactElement | null {
  const { state, progress, chooseFile, dismiss } = props;
  const showOnMap = useShowOnMap();
  const summary = state.status === "restored" ? describeResult(state.result) : undefined;
  useAnnouncement(summary);

  switch (state.status) {
    case "reading":
    case "restoring": {
      const title = translate(`backup.restore.${state.status}`);
      return progress && <TaskProgress title={title} progress={progress} onCancel={dismiss} />;
    }
    case "readFailed":
    case "failed":
      return (
        <TaskFailure
          title={translate(`backup.restore.${state.status}`)}
          error={state.error}
          retryLabel={translate("backup.restore.action")}
          onRetry={chooseFile}
          onCancel={dismiss}
        />
      );
    case "restored":
      return (
        <EmptyState
          icon={Check}
          title={translate("backup.restored.title")}
          message={summary}
          action={{
            label: translate("backup.restored.showMap"),
            onPress: () => showOnMap({ listId: null, coordinates: state.backup.places }),
          }}
          secondaryAction={{ label: translate("common.done"), onPress: dismiss }}
        />
      );
    case "preview":
      return null;
  }
}

function describeResult(result: RestoreResult): string {
  const { addedPlaceCount, addedListCount, duplicateCount, choice } = result;
  const sentences = [
    addedPlaceCount > 0
      ? translate("backup.restored.added", { count: addedPlaceCount })
      : translate("backup.restored.nothingAdded"),
    addedListCount > 0 && translate("backup.restored.listsAdded", { count: addedListCount }),
    duplicateCount > 0 && translate(`backup.restored.${choice}`, { count: duplicateCount }),
  ];
  return sentences.filter(Boolean).join("\n");
}
