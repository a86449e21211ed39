import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/IconTile";
import type { PlaceSummary } from "@/db/findPlaceSummaries";
import { findFirstList } from "@/features/lists/findFirstList";
import { getListIcon } from "@/features/lists/getListIcon";
import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { useLists } from "@/state/useLists";
import { NO_LIST_COLOR } from "@/theme/palette";
import { RADII } from "@/theme/tokens";

const THUMBNAIL_SIZE = 48;

/** The place's photo, over a placeholder in its first list's colour. */
export function PlaceThumbnail({ place }: { place: PlaceSummary }): ReactElement {
  const uri = useThumbnailUri(place.photoId);
  const list = findFirstList(place.listIds, useLists().listsById);

  return (
    <View aria-hidden>
      <IconTile icon={getListIcon(list?.id)} color={list?.color ?? NO_LIST_COLOR} size={THUMBNAIL_SIZE} isSoft />
      {uri !== null && (
        <Image testID="place-thumbnail" source={{ uri }} recyclingKey={uri} alt="" style={[StyleSheet.absoluteFill, styles.photo]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADII.card } });
