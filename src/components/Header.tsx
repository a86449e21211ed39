import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { translate } from "@/locales/translate";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type HeaderProps = {
  title?: string;
  /** The left-aligned title of a tab's first screen, which has no back or close button. */
  hasLargeTitle?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
};

export const HEADER_HEIGHT = 52;

export function Header({
  title,
  hasLargeTitle = false,
  onBack,
  onClose,
  actions,
}: HeaderProps): ReactElement {
  if (hasLargeTitle) {
    return (
      <View style={[styles.header, styles.large]}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={translate("common.back")} onPress={onBack} />
        )}
        {onClose && <IconButton icon={X} label={translate("common.close")} onPress={onClose} />}
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  large: { paddingLeft: SPACING.screen, paddingVertical: SPACING.md },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  actions: { justifyContent: "flex-end" },
});
