import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/IconTile";
import type { PlaceSummary } from "@/db/findPlaceSummaries";
import { useListAppearance } from "@/features/lists/useListAppearance";
import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { RADII } from "@/theme/tokens";

const THUMBNAIL_SIZE = 48;

/** The place's photo, over a placeholder in its first list's colour. */
export function PlaceThumbnail({ place }: { place: PlaceSummary }): ReactElement {
  const uri = useThumbnailUri(place.photoId);
  const { color, icon } = useListAppearance(place.listIds);

  return (
    <View aria-hidden>
      <IconTile icon={icon} color={color} size={THUMBNAIL_SIZE} isSoft />
      {uri !== null && (
        <Image
          testID="place-thumbnail"
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADII.card } });
