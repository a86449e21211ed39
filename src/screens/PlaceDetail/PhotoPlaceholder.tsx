import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Place } from "@/db/records";
import { useListAppearance } from "@/features/lists/useListAppearance";
import { translate } from "@/locales/translate";
import { withOpacity } from "@/theme/palette";
import { RADII, SPACING } from "@/theme/tokens";

const WHITE = "#FFFFFF";
const BADGE_SIZE = 76;
const BADGE_BOTTOM = RADII.sheet + SPACING.xxxl;
const CONTOUR_CANVAS_SIZE = 720;
const CONTOUR_OUTLINE =
  "M-100 6C-104-34-70-58-38-62S14-92 52-74 112-30 98 8 84 70 40 72-14 62-46 64-96 44-100 6Z";
const CONTOUR_SCALES = [0.72, 0.98, 1.26, 1.58, 1.92, 2.3, 2.72, 3.2];

/** Contour lines around the first list's icon, in that list's colour. */
export function PhotoPlaceholder({
  place,
  height,
}: {
  place: Place;
  height: number;
}): ReactElement {
  const { color, icon } = useListAppearance(place.listIds);
  const isDownloading = place.photoId !== null;
  const Icon = isDownloading ? CloudDownload : icon;
  const origin = -CONTOUR_CANVAS_SIZE / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={translate(
        isDownloading ? "placeDetail.photoDownloading" : "placeDetail.photoPlaceholder",
      )}
      style={[styles.placeholder, { height, backgroundColor: color }]}
    >
      <Svg
        width={CONTOUR_CANVAS_SIZE}
        height={CONTOUR_CANVAS_SIZE}
        viewBox={`${origin} ${origin} ${CONTOUR_CANVAS_SIZE} ${CONTOUR_CANVAS_SIZE}`}
        style={styles.contours}
      >
        {CONTOUR_SCALES.map((scale, index) => (
          <Path
            key={scale}
            d={CONTOUR_OUTLINE}
            transform={`rotate(${index * 5}) scale(${scale})`}
            fill={withOpacity(WHITE, 0.022)}
            stroke={withOpacity(WHITE, 0.22)}
            strokeWidth={1.25 / scale}
          />
        ))}
      </Svg>
      <View style={styles.badge}>
        <Icon size={34} color={color} strokeWidth={1.8} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "flex-end", overflow: "hidden" },
  contours: { position: "absolute", bottom: BADGE_BOTTOM + (BADGE_SIZE - CONTOUR_CANVAS_SIZE) / 2 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: BADGE_BOTTOM,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: WHITE,
  },
});
