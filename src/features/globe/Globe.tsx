import {
  Canvas,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  Skia,
} from "@shopify/react-native-skia";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Point } from "react-native-maps";
import Animated, { FadeIn, useDerivedValue } from "react-native-reanimated";

import type { Pin } from "@/db/records";
import type { Coordinate } from "@/lib/coordinates";
import { RADIANS_PER_DEGREE } from "@/lib/mercator";
import { translate } from "@/locales/translate";
import { DURATIONS_MS } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { TEXTURE_HEIGHT, TEXTURE_WIDTH } from "./drawGlobeTexture";
import { GLOBE_SHADER } from "./globeShader";
import { selectGlobePins } from "./selectGlobePins";
import { findCoordinateAt, findPinAt, SPHERE_SCALE } from "./sphere";
import { useGlobeTexture } from "./useGlobeTexture";
import { useRotation } from "./useRotation";

interface GlobeProps {
  pins: readonly Pin[];
  /** The side of the square that holds the sphere and its halo. */
  size: number;
  initialCenter: Coordinate;
  /** False while the globe is off screen, which stops it. */
  isActive: boolean;
  onPress(coordinate: Coordinate): void;
}

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };
/** A globe tilted by the whole latitude would show mostly the polar sea as it turns. */
const INITIAL_TILT_RATIO = 0.6;

function compileShader() {
  const effect = Skia.RuntimeEffect.Make(GLOBE_SHADER);
  if (!effect) throw new Error("GLOBE_SHADER failed to compile");
  return effect;
}

export function Globe({ pins, size, initialCenter, isActive, onPress }: GlobeProps): ReactElement {
  const { colors } = useTheme();
  const [shader] = useState(compileShader);
  const texture = useGlobeTexture(pins, isActive);
  const { rotation, pan } = useRotation({
    initialCenter: { ...initialCenter, latitude: initialCenter.latitude * INITIAL_TILT_RATIO },
    radius: (size * SPHERE_SCALE) / 2,
    isActive,
  });

  const uniforms = useDerivedValue(() => {
    const { latitude, longitude } = rotation.get().center;
    return {
      textureSize: [TEXTURE_WIDTH, TEXTURE_HEIGHT],
      size,
      center: [longitude * RADIANS_PER_DEGREE, latitude * RADIANS_PER_DEGREE],
    };
  });

  function pressPoint(point: Point): void {
    const { center } = rotation.get();
    const coordinate =
      findPinAt(selectGlobePins(pins), point, size, center) ??
      findCoordinateAt(point, size, center);
    if (coordinate) onPress(coordinate);
  }

  function pressCenter(): void {
    pressPoint({ x: size / 2, y: size / 2 });
  }

  const tap = Gesture.Tap().withTestId("globe-tap").runOnJS(true).onStart(pressPoint);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="button"
        aria-label={translate("map.globe.label")}
        aria-busy={!texture}
        accessibilityHint={translate("map.globe.accessibilityHint")}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={pressCenter}
        onAccessibilityTap={pressCenter}
        collapsable={false}
        style={[styles.globe, { width: size, height: size }]}
      >
        {texture ? (
          <Animated.View entering={FadeIn.duration(DURATIONS_MS.slow)}>
            <Canvas style={{ width: size, height: size }}>
              <Fill>
                <Shader source={shader} uniforms={uniforms}>
                  <ImageShader image={texture} tx="repeat" ty="clamp" sampling={SAMPLING} />
                </Shader>
              </Fill>
            </Canvas>
          </Animated.View>
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ globe: { alignItems: "center", justifyContent: "center" } });
