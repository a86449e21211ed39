import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { createStyles } from "@/theme/createStyles";

const COVER_SIZE = 34;
const COVER_OVERLAP = 12;

export function CoverPhotos({ photoIds }: { photoIds: readonly string[] }): ReactElement | null {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  if (isNarrow || photoIds.length === 0) return null;

  return (
    <View aria-hidden style={styles.stack}>
      {photoIds.map((photoId) => (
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
