import { Image } from "expo-image";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { STREET_IMAGE_SIZE } from "@/services/StreetView";
import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import type { PanoramaLookup } from "./usePanorama";

export const STREET_IMAGE_ASPECT_RATIO = STREET_IMAGE_SIZE.width / STREET_IMAGE_SIZE.height;

interface StreetImageProps {
  lookup: PanoramaLookup;
  heading?: number;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

export function StreetImage({ lookup, heading = 0, style }: StreetImageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLoading, panorama, handleImageError } = lookup;

  return (
    <View style={[styles.frame, style]}>
      {isLoading && (
        <ActivityIndicator
          aria-label={translate("placeDetail.streetView.loading")}
          color={colors.textMuted}
        />
      )}
      {!isLoading && !panorama && (
        <>
          <EyeOff size={22} color={colors.textMuted} />
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {translate("placeDetail.streetView.none")}
          </Text>
        </>
      )}
      {panorama && (
        // Google's terms allow neither caching nor cropping the image.
        <Image
          testID="street-image"
          accessibilityLabel={translate("placeDetail.streetView.title")}
          source={panorama.getImageSource(heading)}
          cachePolicy="none"
          contentFit="contain"
          transition={DURATIONS_MS.medium}
          onError={handleImageError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
}));
