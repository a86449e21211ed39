import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Place } from "@/db/records";
import { MapPreview } from "@/features/map/MapPreview";
import { useThumbnailUri } from "@/features/photos/useThumbnailUri";
import { createStyles } from "@/theme/createStyles";

import { FAN_PHOTO_COUNT, PhotoFan } from "./PhotoFan";

const FAN_SIZE = 84;

/** The new places on a map, with the first of their photos overlapping its lower edge. */
export function SummaryPicture({ places }: { places: readonly Place[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <MapPreview pins={places} style={styles.map} />
      <PhotoFan size={FAN_SIZE} style={styles.fan}>
        {places.slice(0, FAN_PHOTO_COUNT).map(({ id, photoId }) => (
          <Thumbnail key={id} photoId={photoId} />
        ))}
      </PhotoFan>
    </View>
  );
}

function Thumbnail({ photoId }: Pick<Place, "photoId">): ReactElement {
  return <Image source={useThumbnailUri(photoId)} alt="" style={StyleSheet.absoluteFill} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: { height: 190, borderWidth: 1, borderColor: colors.border, borderRadius: radii.sheet },
  fan: { marginTop: -FAN_SIZE / 3 },
}));
