import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { createStyles } from "@/theme/createStyles";

const COVER_SIZE = 34;
const COVER_OVERLAP = 12;
// Below this width, in points at the default text size, a list's name needs the room.
const MIN_WIDTH_FOR_STACK = 360;

export function CoverPhotos({ photoIds }: { photoIds: readonly string[] }): ReactElement | null {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (photoIds.length === 0) return null;

  const visiblePhotoIds = width / fontScale < MIN_WIDTH_FOR_STACK ? photoIds.slice(0, 1) : photoIds;
  return (
    <View aria-hidden style={styles.stack}>
      {visiblePhotoIds.map((photoId) => (
        <CoverPhoto key={photoId} photoId={photoId} />
      ))}
    </View>
  );
}

function CoverPhoto({ photoId }: { photoId: string }): ReactElement | null {
  const styles = useStyles();
  const uri = useThumbnailUri(photoId);
  if (uri === null) return null;
  return (
    <View style={styles.frame}>
      <Image testID="cover-photo" source={{ uri }} alt="" style={styles.photo} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  stack: { flexDirection: "row", paddingLeft: COVER_OVERLAP },
  frame: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    marginLeft: -COVER_OVERLAP,
    padding: 2,
    borderRadius: radii.small + 2,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1, borderRadius: radii.small, backgroundColor: colors.surfaceMuted },
}));
