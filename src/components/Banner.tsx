import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";
import { useAnnouncement } from "./useAnnouncement";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** A centred pill with a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  title,
  tone = "info",
  icon: Icon = tone === "danger" || tone === "warning" ? CircleAlert : Info,
  action,
  isFloating = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  const isActionBelow = useIsNarrowLayout() && !isFloating;

  const actionButton = action && (
    <Pressable
      onPress={() => action.onPress()}
      style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
    >
      <Text
        variant="label"
        weight="bold"
        color={foreground}
        align={isActionBelow ? "left" : "right"}
      >
        {action.label}
      </Text>
    </Pressable>
  );

  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[
        styles.banner,
        isFloating && styles.floating,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon size={18} color={colors[foreground]} style={styles.icon} />
      <View style={[styles.texts, isFloating && styles.floatingTexts]}>
        {!!title && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text
          variant="caption"
          weight={title ? "regular" : "medium"}
          {...(isFloating && { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE })}
          color={foreground}
        >
          {message}
        </Text>
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, shadows }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  floating: {
    alignSelf: "center",
    maxWidth: "100%",
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  icon: { flexShrink: 0 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: spacing.md },
  floatingTexts: { paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  actionBeside: { maxWidth: "35%" },
  actionBelow: { marginBottom: -spacing.sm },
}));
