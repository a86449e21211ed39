import { Children, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "@/theme/createStyles";

interface PhotoFanProps {
  /** Up to three pictures that fill their frame. The first lies on top. */
  children: ReactNode;
  size: number;
  style?: StyleProp<ViewStyle>;
}

const POSITIONS = [
  { offset: 0, angle: "0deg", scale: 1 },
  { offset: -0.62, angle: "-10deg", scale: 0.84 },
  { offset: 0.62, angle: "10deg", scale: 0.84 },
];

export const FAN_PHOTO_COUNT = POSITIONS.length;

export function PhotoFan({ children, size, style }: PhotoFanProps): ReactElement {
  const styles = useStyles();
  const pictures = Children.toArray(children);

  return (
    <View aria-hidden style={[styles.fan, { width: size, height: size }, style]}>
      {POSITIONS.slice(0, pictures.length).map(({ offset, angle, scale }, index) => (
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
