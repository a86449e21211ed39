import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyles } from "@/theme/createStyles";

const MAX_SIZE = 124;
const WINDOW_HEIGHT_RATIO = 0.15;
const PAIR_POSITIONS = [
  { offset: 0.3, angle: "5deg", scale: 0.95 },
  { offset: -0.3, angle: "-7deg", scale: 0.9 },
];
const POSITIONS = [
  { offset: 0, angle: "0deg", scale: 1 },
  { offset: -0.62, angle: "-10deg", scale: 0.84 },
  { offset: 0.62, angle: "10deg", scale: 0.84 },
];

export const FAN_PHOTO_COUNT = POSITIONS.length;

/** Shows up to three `children` that fill their frame. The first lies on top. */
export function PhotoFan({ children }: { children: ReactNode }): ReactElement {
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const styles = useStyles();
  const pictures = Children.toArray(children);
  const positions = pictures.length === 2 ? PAIR_POSITIONS : POSITIONS.slice(0, pictures.length);

  return (
    <View aria-hidden style={[styles.fan, { width: size, height: size }]}>
      {positions.map(({ offset, angle, scale }, index) => (
        <View
          key={angle}
          style={[
            styles.frame,
            {
              zIndex: FAN_PHOTO_COUNT - index,
              transform: [{ translateX: offset * size }, { rotate: angle }, { scale }],
            },
          ]}
        >
          <View style={styles.picture}>{pictures[index]}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  fan: { alignSelf: "center" },
  frame: {
    position: "absolute",
    inset: 0,
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  picture: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
