import { useIsFocused } from "expo-router";
import { lazy, type ReactElement, Suspense, useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { Text } from "@/components/Text";
import { readJournalStats } from "@/db/readJournalStats";
import type { Pin } from "@/db/records";
import { SKY_COLORS } from "@/features/globe/globeColors";
import { useLayoutSize } from "@/features/map/useLayoutSize";
import type { Coordinate } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { TOP_BAR_HEIGHT } from "./TopBar";

interface GlobeViewProps {
  pins: readonly Pin[];
  listId: string | null;
}

// Metro evaluates every static import at launch, and the first markers do not need Skia.
const Globe = lazy(async () => ({ default: (await import("@/features/globe/Globe")).Globe }));

const COUNTRY_ZOOM = 5;
const FLOATING_BUTTON_CLEARANCE = 72;
const ESTIMATED_CAPTION_SIZE = { width: 0, height: 62 };
/** The halo may run off the sides. */
const MAX_WIDTH_RATIO = 1.06;

export function GlobeView({ pins, listId }: GlobeViewProps): ReactElement {
  const { stores } = useRuntime();
  const isFocused = useIsFocused();
  const sky = SKY_COLORS[useTheme().isDark ? "dark" : "light"];
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const [size, updateSize] = useLayoutSize(useWindowDimensions());
  const [captionSize, updateCaptionSize] = useLayoutSize(ESTIMATED_CAPTION_SIZE);
  const freeHeight = size.height - paddingTop - captionSize.height - FLOATING_BUTTON_CLEARANCE;
  const globeSize = Math.min(size.width * MAX_WIDTH_RATIO, freeHeight);
  const [initialCenter] = useState(stores.camera.getState().center);
  const [{ countryCount, cityCount, placeCount }] = usePlacesQuery(
    useCallback((database) => readJournalStats(database, listId), [listId]),
  );

  function openFlatMap(coordinate: Coordinate): void {
    const fitRequest = { coordinates: [coordinate], maxZoom: COUNTRY_ZOOM };
    stores.map.setState({ mode: "flat", fitRequest });
  }

  return (
    <View onLayout={updateSize} style={[styles.view, { paddingTop, backgroundColor: sky.edge }]}>
      <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="sky">
            <Stop offset={0.3} stopColor={sky.center} />
            <Stop offset={1} stopColor={sky.edge} />
          </RadialGradient>
        </Defs>
        <Rect x="-40%" width="180%" height="100%" fill="url(#sky)" />
      </Svg>
      <Suspense fallback={<View style={{ height: globeSize }} />}>
        <Globe
          pins={pins}
          size={globeSize}
          initialCenter={initialCenter}
          isActive={isFocused}
          onPress={openFlatMap}
        />
      </Suspense>
      <View accessible onLayout={updateCaptionSize} style={styles.caption}>
        <Text variant="title" align="center" isTabular>
          {translate("common.countryCount", { count: countryCount })}
        </Text>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {placeCount === 0
            ? translate("map.globe.emptyHint")
            : translate("map.globe.summary", {
                cities: translate("common.cityCount", { count: cityCount }),
                places: translate("common.placeCount", { count: placeCount }),
              })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  caption: { gap: 2, paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
});
