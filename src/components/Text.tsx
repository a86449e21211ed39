import { createContext, type ReactElement, useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ColorRole } from "@/theme/colors";
import { FONT_FAMILIES, type FontWeight } from "@/theme/fonts";
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
  isTabular?: boolean;
};

/** Lowers the limit on text scaling for an area that cannot scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === "largeTitle" || variant === "title";

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_COMPACT_FONT_SCALE : maxFontScale}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
