import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  createImportedPhotoIndex,
  type ImportedPhotoIndex,
} from "@/features/photos/import/createImportedPhotoIndex";
import type { LocationLoader } from "@/features/photos/import/createLocationLoader";
import type { PhotoSelection } from "@/features/photos/import/createPhotoSelection";
import type { AssetMonth } from "@/features/photos/import/groupAssetsByMonth";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

import { MonthHeader } from "./MonthHeader";
import { PhotoCell } from "./PhotoCell";

interface PhotoGridProps {
  months: readonly AssetMonth[];
  /** False while later pages can still add to the last month. */
  isComplete: boolean;
  locations: LocationLoader;
  selection: PhotoSelection;
  header?: ReactElement;
}

type GridRow =
  | { type: "month"; key: string; month: AssetMonth }
  | { type: "photos"; key: string; assets: LibraryAsset[] };

const COLUMN_INDEXES = [0, 1, 2];
const CELL_GAP = 2;

const IMPORTED_PHOTOS_QUERY: JournalQuery<ImportedPhotoIndex> = {
  read: createImportedPhotoIndex,
  isAffectedBy: (change) => change.photoIds.length > 0 || change.places.length > 0,
};

export function PhotoGrid({
  months,
  isComplete,
  locations,
  selection,
  header,
}: PhotoGridProps): ReactElement {
  const importedPhotos = useJournalQuery(IMPORTED_PHOTOS_QUERY);
  const rows = useMemo(() => months.flatMap(buildRows), [months]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === "month") {
      const isMonthComplete = isComplete || row.month !== months.at(-1);
      return <MonthHeader month={row.month} isComplete={isMonthComplete} selection={selection} />;
    }
    return (
      <View style={styles.row}>
        {COLUMN_INDEXES.map((columnIndex) => {
          const asset = row.assets[columnIndex];
          return (
            <View key={columnIndex} style={styles.cell}>
              {asset && (
                <PhotoCell
                  asset={asset}
                  locations={locations}
                  selection={selection}
                  importedPhotos={importedPhotos}
                />
              )}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <FlashList
      testID="photo-grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
    />
  );
}

function buildRows(month: AssetMonth): GridRow[] {
  const rows: GridRow[] = [{ type: "month", key: `${month.startTime}`, month }];
  for (let index = 0; index < month.assets.length; index += COLUMN_INDEXES.length) {
    const assets = month.assets.slice(index, index + COLUMN_INDEXES.length);
    rows.push({ type: "photos", key: `${month.startTime}/${index}`, assets });
  }
  return rows;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CELL_GAP, paddingBottom: CELL_GAP },
  cell: { flex: 1, aspectRatio: 1 },
});
