import { type ReactElement, type ReactNode, useState } from "react";
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import type { LatLng } from "react-native-maps";
import Svg, { Path } from "react-native-svg";

import type { Size } from "./viewport";
import {
  buildDotPath,
  buildFillPaths,
  getOffset,
  getViewport,
  LAND_PATH,
  type WorldBounds,
} from "./worldOutline";

export type WorldMapMarker = { id: string; coordinate: LatLng; content: ReactNode };

type WorldMapProps = {
  bounds?: WorldBounds;
  waterColor: string;
  landColor: string;
  borderColor: string;
  fillColor?: string;
  fillOpacityByCountry?: ReadonlyMap<string, number>;
  /** Each is drawn with its bottom centre at its coordinate, like the tip of a pin. */
  markers?: readonly WorldMapMarker[];
  /** Must give the map a size. The inhabited world fits an `aspectRatio` of 1.9. */
  style?: StyleProp<ViewStyle>;
};

const INHABITED_WORLD: WorldBounds = { west: -180, south: -57, east: 180, north: 76 };
const SIZE_BEFORE_LAYOUT: Size = { width: 360, height: 190 };
const BORDER_WIDTH = 0.4;
const MARKER_BOX_SIZE = 96;

/** A static Web Mercator picture that covers its box. */
export function WorldMap({
  bounds = INHABITED_WORLD,
  waterColor,
  landColor,
  borderColor,
  fillColor,
  fillOpacityByCountry = new Map(),
  markers = [],
  style,
}: WorldMapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const viewport = getViewport(bounds, size ?? SIZE_BEFORE_LAYOUT);
  const dotPath = buildDotPath(fillOpacityByCountry.keys(), viewport.scale);

  function measureBox({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden box reports zero, which has no viewport.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="world-map"
      onLayout={measureBox}
      style={[styles.box, { backgroundColor: waterColor }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${viewport.x} ${viewport.y} ${viewport.width} ${viewport.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={LAND_PATH}
          fill={landColor}
          stroke={borderColor}
          strokeWidth={BORDER_WIDTH / viewport.scale}
          strokeLinejoin="round"
        />
        {Array.from(buildFillPaths(fillOpacityByCountry), ([opacity, path]) => (
          <Path key={opacity} d={path} fill={fillColor} fillOpacity={opacity} />
        ))}
        {dotPath !== "" && <Path d={dotPath} fill={fillColor} />}
      </Svg>
      {size &&
        markers.map(({ id, coordinate, content }) => (
          <View
            key={id}
            testID={`world-map-marker-${id}`}
            style={[styles.marker, getOffset(coordinate, viewport)]}
          >
            {content}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", pointerEvents: "none" },
  marker: {
    position: "absolute",
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    marginLeft: -MARKER_BOX_SIZE / 2,
    marginTop: -MARKER_BOX_SIZE,
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
