import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { createStyles } from "@/theme/createStyles";
import { SPACING } from "@/theme/tokens";

import { Footer } from "./Footer";
import { SnackbarHost } from "./SnackbarHost";

type BodyLayoutProps = {
  children: ReactNode;
  footer?: ReactNode;
  bottomInset: number;
  isScrollable?: boolean;
  isScrollEnabled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

// Leaves the focused field's error line visible as well.
const FOCUSED_FIELD_CLEARANCE = 40;

/** A body, a snackbar and a footer, which keeps the footer and the focused field above the keyboard. */
export function BodyLayout({
  children,
  footer,
  bottomInset,
  isScrollable = true,
  isScrollEnabled = true,
  contentStyle,
}: BodyLayoutProps): ReactElement {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const bodyInset = footer ? 0 : bottomInset;
  const heightAboveKeyboard = footer ? Math.max(0, footerHeight - bottomInset) : 0;
  // The keyboard covers the home bar, so the inset is not needed while it is open.
  const stickyOffset = { opened: bottomInset };

  return (
    <>
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            scrollEnabled={isScrollEnabled}
            bottomOffset={heightAboveKeyboard + FOCUSED_FIELD_CLEARANCE}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bodyInset + SPACING.xxl },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, contentStyle]}>{children}</View>
        )}
        {isScrolled && <View style={styles.topEdge} />}
        <KeyboardStickyView
          offset={stickyOffset}
          style={[styles.snackbar, { bottom: bodyInset + SPACING.md }]}
        >
          <SnackbarHost />
        </KeyboardStickyView>
      </View>
      {!!footer && (
        <KeyboardStickyView offset={stickyOffset}>
          <Footer bottomInset={bottomInset} onHeightChange={setFooterHeight}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  topEdge: { position: "absolute", width: "100%", height: 1, backgroundColor: colors.border },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  snackbar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: "box-none",
  },
}));
