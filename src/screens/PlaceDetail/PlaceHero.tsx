import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { Pressable } from "@/components/Pressable";
import type { Place } from "@/db/records";
import { useOriginalPhoto } from "@/features/photos/useOriginalPhoto";
import { translate } from "@/locales/translate";
import { DURATIONS_MS } from "@/theme/tokens";

import { PhotoPlaceholder } from "./PhotoPlaceholder";

const STATUS_BAR_SHADE_HEIGHT = 110;

export function PlaceHero({ place, height }: { place: Place; height: number }): ReactElement {
  const { uri, thumbnailUri, handleError } = useOriginalPhoto(place.photoId);
  if (!uri) return <PhotoPlaceholder place={place} height={height} />;

  return (
    <Pressable
      aria-label={translate("placeDetail.viewPhoto")}
      onPress={() => router.navigate(`/place/${place.id}/photo`)}
      style={{ height }}
    >
      <Image
        testID="place-photo"
        accessibilityLabel={translate("placeDetail.photoOf", { title: place.title })}
        source={uri}
        placeholder={thumbnailUri}
        placeholderContentFit="cover"
        transition={DURATIONS_MS.medium}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height={STATUS_BAR_SHADE_HEIGHT} style={styles.shade}>
        <Defs>
          <LinearGradient id="status-bar-shade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.45} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-shade)" />
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({ shade: { position: "absolute" } });
