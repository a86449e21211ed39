import { Image } from "expo-image";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { PixelRatio, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { IconButton } from "@/components/IconButton";
import { useOriginalPhoto } from "@/features/photos/useOriginalPhoto";
import { usePlace } from "@/features/places/usePlace";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

const MAX_SCALE = 5;

// expo-image decodes to its view's size, so the view is laid out large and scaled down. Turning off
// `allowDownscaling` instead crashes Android above 25 megapixels, and iOS ignores it for `ph://`.
const DECODED_SIDE_PIXELS = 4096;
const IMAGE_SIDE = Math.round(DECODED_SIDE_PIXELS / PixelRatio.get());

export function PhotoViewerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePlace(id);
  const { uri, thumbnailUri, handleError } = useOriginalPhoto(place?.photoId ?? null);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState(1);

  if (!place || !uri) return <Redirect href={`/place/${id}`} />;

  const fittedSize = fitContainer(aspectRatio, windowSize);
  const scale = Math.max(fittedSize.width, fittedSize.height) / IMAGE_SIDE;

  return (
    <GestureHandlerRootView style={styles.screen}>
      <StatusBar style="light" />
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <View style={[styles.frame, fittedSize]}>
          <Image
            accessible
            accessibilityLabel={translate("placeDetail.photoOf", { title: place.title })}
            source={uri}
            placeholder={thumbnailUri}
            contentFit="contain"
            placeholderContentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={handleError}
            style={[styles.image, { transform: [{ scale }] }]}
          />
        </View>
      </ResumableZoom>
      <IconButton
        icon={X}
        variant="floating"
        label={translate("common.close")}
        onPress={router.back}
        style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: "black" },
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  image: { width: IMAGE_SIDE, height: IMAGE_SIDE },
  closeButton: { position: "absolute", left: SPACING.lg },
});
