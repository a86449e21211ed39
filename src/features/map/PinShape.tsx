import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import type { ListAppearance } from "@/features/lists/useListAppearance";
import { useTheme } from "@/theme/useTheme";

import { PIN_HEIGHT, PIN_WIDTH } from "./pinDimensions";

const HEAD_CENTER = { x: 18, y: 18 };
const OUTLINE = "M18 40C13.6 34.6 4 27.4 4 18a14 14 0 0 1 28 0c0 9.4-9.6 16.6-14 22z";
const ICON_SIZE = 15;

export function PinShape({ color, icon: Icon, hasOwnIcon }: ListAppearance): ReactElement {
  const { onSwatch } = useTheme().colors;

  return (
    <View style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d={OUTLINE}
          transform="translate(0 0.75)"
          fill="none"
          stroke="black"
          strokeWidth={4}
          strokeLinejoin="round"
          opacity={0.1}
        />
        <Path d={OUTLINE} fill={color} stroke={onSwatch} strokeWidth={2} strokeLinejoin="round" />
        {!hasOwnIcon && <Circle cx={HEAD_CENTER.x} cy={HEAD_CENTER.y} r={4.5} fill={onSwatch} />}
      </Svg>
      {hasOwnIcon && (
        <View style={styles.icon}>
          <Icon size={ICON_SIZE} color={onSwatch} strokeWidth={2.25} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT },
  icon: {
    position: "absolute",
    left: HEAD_CENTER.x - ICON_SIZE / 2,
    top: HEAD_CENTER.y - ICON_SIZE / 2,
  },
});
