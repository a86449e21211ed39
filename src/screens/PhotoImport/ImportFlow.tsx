import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { useMemo, useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { createLocationLoader } from "@/features/photos/import/createLocationLoader";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { ImportLayout } from "./ImportLayout";
import { ImportProgress } from "./ImportProgress";
import { ImportSummary } from "./ImportSummary";
import { LibraryFailure } from "./LibraryFailure";
import { PhotoPicker } from "./PhotoPicker";
import { useImportRun } from "./useImportRun";
import { useLibraryAssets } from "./useLibraryAssets";

interface ImportFlowProps {
  isLimited: boolean;
  onAccessChange: () => void;
}

/** The picker, the progress and the summary, once the library may be read. */
export function ImportFlow({ isLimited, onAccessChange }: ImportFlowProps): ReactElement {
  const { services, stores } = useRuntime();
  const { photoLibrary } = services;
  const library = useLibraryAssets(isLimited);
  const locations = useMemo(() => createLocationLoader(photoLibrary), [photoLibrary]);
  const [listId, setListId] = useState(
    stores.filter.getState().listId ?? BUILT_IN_LIST_IDS.memories,
  );
  const { state, startImport, retryImport, cancelImport, resetImport } = useImportRun(listId);

  async function selectMorePhotos(): Promise<void> {
    await photoLibrary.extendLimitedAccess().catch(photoLibrary.openSettings);
    onAccessChange();
    library.reload();
  }

  if (state.phase === "finished") {
    return (
      <ImportSummary
        result={state.result}
        listId={listId}
        onRetry={() => retryImport(state.result)}
        onImportMore={resetImport}
      />
    );
  }
  if (state.phase !== "idle") return <ImportProgress state={state} onCancel={cancelImport} />;
  if (library.status === "failed") return <LibraryFailure onRetry={library.reload} />;

  if (library.assets.length > 0) {
    return (
      <PhotoPicker
        library={library}
        locations={locations}
        listId={listId}
        onListChange={setListId}
        onSelectMore={isLimited ? selectMorePhotos : undefined}
        onImport={startImport}
      />
    );
  }

  const emptyKey = isLimited ? "photos.emptySelection" : "photos.empty";
  return (
    <ImportLayout>
      {library.status === "loading" ? (
        <EmptyState isLoading title={translate("photos.loading")} />
      ) : (
        <EmptyState
          icon={Images}
          title={translate(`${emptyKey}.title`)}
          message={translate(`${emptyKey}.message`)}
          action={{
            label: translate(`${emptyKey}.action`),
            onPress: isLimited ? selectMorePhotos : router.back,
          }}
        />
      )}
    </ImportLayout>
  );
}
