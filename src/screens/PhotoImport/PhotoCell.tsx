import { format } from "date-fns/format";
import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { memo, useCallback, useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import type { ImportedPhotoIndex } from "@/features/photos/import/createImportedPhotoIndex";
import type { LocationLoader } from "@/features/photos/import/createLocationLoader";
import type { PhotoSelection } from "@/features/photos/import/createPhotoSelection";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import { useRuntime } from "@/state/useRuntime";
import { createStyles } from "@/theme/createStyles";
import { withOpacity } from "@/theme/palette";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface PhotoCellProps {
  asset: LibraryAsset;
  locations: LocationLoader;
  selection: PhotoSelection;
  importedPhotos: ImportedPhotoIndex;
}

export const PhotoCell = memo(function PhotoCell({
  asset,
  locations,
  selection,
  importedPhotos,
}: PhotoCellProps): ReactElement {
  const { id, creationTime } = asset;
  const { photoLibrary } = useRuntime().services;
  const { colors } = useTheme();
  const styles = useStyles();
  const subscribe = useCallback(
    (listener: () => void) => locations.subscribe(id, listener),
    [locations, id],
  );
  const location = useSyncExternalStore(subscribe, () => locations.getLocation(id));
  const isSelected = useStore(selection.store, ({ selectedAssets }) => selectedAssets.has(id));
  const isSelectable = location !== null;
  const isImported =
    isSelectable && importedPhotos.has({ assetId: id, takenTime: creationTime, location });

  function toggleSelection(): void {
    playSelectionHaptic();
    if (isSelected) selection.deselect([asset]);
    else void selection.select([asset]);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={buildLabel(asset, isSelectable, isImported)}
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={toggleSelection}
      style={styles.cell}
    >
      <Image
        source={photoLibrary.getAssetUri(id)}
        recyclingKey={id}
        accessibilityLabel=""
        style={styles.fill}
      />
      {!isSelectable && (
        <View style={[styles.fill, styles.noLocation]}>
          <MapPinOff size={20} color={colors.text} />
          <Text variant="label" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {translate("photos.grid.noLocation")}
          </Text>
        </View>
      )}
      {isImported && (
        <View style={[styles.fill, styles.imported]}>
          <View style={styles.badge}>
            <Text variant="micro" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {translate("photos.grid.alreadyAdded")}
            </Text>
          </View>
        </View>
      )}
      {isSelected && <View style={[styles.fill, styles.selectedFrame]} />}
      {isSelectable && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
        </View>
      )}
    </Pressable>
  );
});

function buildLabel(asset: LibraryAsset, isSelectable: boolean, isImported: boolean): string {
  const time =
    asset.creationTime === null
      ? translate("photos.grid.undated")
      : format(asset.creationTime, "d MMMM yyyy, HH:mm");
  const parts = [translate("photos.grid.photo", { time })];
  if (!isSelectable) parts.push(translate("photos.grid.noLocation"));
  if (isImported) parts.push(translate("photos.grid.alreadyAdded"));
  return parts.join(", ");
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  cell: { flex: 1, backgroundColor: colors.surfaceMuted },
  fill: StyleSheet.absoluteFill,
  noLocation: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: withOpacity(colors.border, 0.88),
  },
  imported: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.xs,
    backgroundColor: withOpacity(colors.background, 0.4),
  },
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedFrame: { borderWidth: 3, borderColor: colors.accent },
  mark: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.onSwatch,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.brand, 0.15),
    boxShadow: shadows.floating,
  },
  selectedMark: { backgroundColor: colors.accent },
}));
