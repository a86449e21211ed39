import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme/createStyles";
import { SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

import { MaxFontScaleContext } from "./Text";

type FooterProps = {
  children: ReactNode;
  bottomInset: number;
  onHeightChange: (height: number) => void;
};

/** The pinned actions at the bottom of a Screen or a Sheet. */
export function Footer({ children, bottomInset, onHeightChange }: FooterProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
    >
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
