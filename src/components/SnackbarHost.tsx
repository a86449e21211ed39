import { useIsFocused } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { type ReactElement, useContext } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS, MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";
import { SnackbarDisplayContext, type SnackbarMessage } from "./SnackbarProvider";
import { Text } from "./Text";

type SnackbarHostProps = { style?: StyleProp<ViewStyle> };

const ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

/** Draws the current message, in normal flow, while its screen is focused. */
export function SnackbarHost({ style }: SnackbarHostProps): ReactElement | null {
  const display = useContext(SnackbarDisplayContext);
  return display && <Snackbar {...display} style={style} />;
}

type SnackbarProps = SnackbarHostProps & { message: SnackbarMessage; runAction: () => void };

function Snackbar({ message, runAction, style }: SnackbarProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  const { title, detail, tone = "success", action } = message;
  const Icon = ICONS[tone];

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(DURATIONS_MS.medium)}
      style={[styles.snackbar, style]}
    >
      <Icon size={20} color={tone === "danger" ? colors.inverseDanger : colors.inverseAccent} />
      <View style={styles.texts}>
        <Text
          weight="semibold"
          color="inverseText"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="caption"
            color="inverseTextMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Pressable onPress={runAction} style={styles.action}>
          <Text
            weight="semibold"
            color="inverseAccent"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  snackbar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  title: { lineHeight: 20 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
