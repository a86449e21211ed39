import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { withOpacity } from "@/theme/palette";
import { useTheme } from "@/theme/useTheme";

import { type Tone, TONES } from "./tones";

type IconTileProps = {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** A list's colour, which replaces `tone` and fills the tile. */
  color?: string;
  /** Draws the icon on a tint of `color`, as the placeholder for a photo. */
  isSoft?: boolean;
};

export function IconTile({
  icon: Icon,
  size = 32,
  tone = "info",
  color,
  isSoft = false,
}: IconTileProps): ReactElement {
  const { colors, isDark } = useTheme();

  function getColors(): [background: string, foreground: string] {
    if (!color) return [colors[TONES[tone].background], colors[TONES[tone].foreground]];
    if (!isSoft) return [color, colors.onSwatch];
    // On a dark tint, a list's own colour has a contrast below 3:1.
    return isDark ? [withOpacity(color, 0.34), colors.text] : [withOpacity(color, 0.13), color];
  }
  const [backgroundColor, iconColor] = getColors();

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon size={Math.max(18, Math.round(size * 0.46))} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
