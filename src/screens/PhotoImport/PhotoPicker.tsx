import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import type { LocationLoader } from "@/features/photos/import/createLocationLoader";
import { createPhotoSelection } from "@/features/photos/import/createPhotoSelection";
import { groupAssetsByMonth } from "@/features/photos/import/groupAssetsByMonth";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { translate } from "@/locales/translate";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";

import { ImportLayout } from "./ImportLayout";
import { PhotoGrid } from "./PhotoGrid";
import { PickerFooter } from "./PickerFooter";
import type { LibraryAssets } from "./useLibraryAssets";

interface PhotoPickerProps {
  library: LibraryAssets;
  locations: LocationLoader;
  listId: string;
  onListChange: (listId: string) => void;
  /** Given while access is limited. */
  onSelectMore?: () => void;
  /** `noLocationCount` is the number of photos that "Select all" had to leave out. */
  onImport: (assets: readonly LibraryAsset[], noLocationCount: number) => void;
}

export function PhotoPicker({
  library,
  locations,
  listId,
  onListChange,
  onSelectMore,
  onImport,
}: PhotoPickerProps): ReactElement {
  const runtime = useRuntime();
  const gate = usePremiumGate();
  const selection = useMemo(
    () => createPhotoSelection(runtime, locations, gate),
    [runtime, locations, gate],
  );
  const { selectedAssets } = useStore(selection.store);
  const months = useMemo(() => groupAssetsByMonth(library.assets), [library.assets]);

  useEffect(() => locations.clearQueue, [locations]);

  function importSelection(): void {
    const noLocationCount = months
      .filter(({ assets }) => selection.isFullySelected(assets))
      .flatMap(({ assets }) => assets.filter((asset) => !selection.isSelectable(asset))).length;
    onImport([...selectedAssets.values()], noLocationCount);
  }

  return (
    <ImportLayout
      isScrollable={false}
      actions={
        selectedAssets.size > 0 && (
          <IconButton
            icon={RotateCcw}
            label={translate("photos.grid.clearSelection")}
            onPress={() => selection.deselect([...selectedAssets.values()])}
          />
        )
      }
      footer={
        <PickerFooter
          selectedCount={selectedAssets.size}
          listId={listId}
          onListChange={onListChange}
          onImport={importSelection}
        />
      }
    >
      <PhotoGrid
        months={months}
        isComplete={library.status === "complete"}
        locations={locations}
        selection={selection}
        header={
          onSelectMore && (
            <Banner
              message={translate("photos.limited.message")}
              action={{ label: translate("photos.limited.action"), onPress: onSelectMore }}
              style={styles.banner}
            />
          )
        }
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen, marginVertical: SPACING.xs },
});
