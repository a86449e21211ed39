import type { ReactElement, ReactNode } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { createStyles } from "@/theme/createStyles";

type PressableProps = Omit<NativePressableProps, "style" | "children"> & {
  /** `fade` suits a free-standing control; `highlight` suits a row in a card. */
  feedback?: "fade" | "highlight";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Pressable({ feedback = "fade", style, ...props }: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.7 },
  highlight: { backgroundColor: colors.surfaceMuted },
}));
