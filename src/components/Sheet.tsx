import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { BodyLayout } from "./BodyLayout";
import { Footer } from "./Footer";
import { SHEET_HANDLE_HEIGHT, SheetFrame } from "./SheetFrame";
import { SnackbarHost } from "./SnackbarHost";

type SheetProps = {
  title: string;
  /**
   * Called for a swipe, the close button, the backdrop and Android's back button. Leave the route
   * to accept; return `false` to refuse, and a swiped sheet springs back.
   */
  onRequestClose: () => boolean | void;
  children: ReactNode;
  footer?: ReactNode;
  /**
   * Fixes the top edge this far below the top of the window. Such a sheet is dragged by its header
   * only, so a map inside it gets its own gestures. Without it the sheet fits its content.
   */
  topOffset?: number;
  isBackdropDimmed?: boolean;
  /** Pass `false` while a finger is on a map inside the sheet. */
  isScrollEnabled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

type SheetLayoutProps = Omit<SheetProps, "topOffset" | "isBackdropDimmed"> & { maxHeight: number };

/** The whole content of a `transparentModal` route. */
export function Sheet({ topOffset, isBackdropDimmed = true, ...props }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const maxHeight = windowHeight - Math.max(topOffset ?? 0, insets.top + SPACING.sm);
  const Layout = topOffset === undefined ? FittedSheet : FixedSheet;

  return (
    <GestureHandlerRootView
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-label={props.title}
      onAccessibilityEscape={props.onRequestClose}
      style={styles.fill}
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={() => props.onRequestClose()}
        style={[StyleSheet.absoluteFill, isBackdropDimmed && { backgroundColor: colors.scrim }]}
      />
      <Layout {...props} maxHeight={maxHeight} />
    </GestureHandlerRootView>
  );
}

function FixedSheet({
  title,
  onRequestClose,
  maxHeight,
  ...bodyProps
}: SheetLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame
      title={title}
      height={maxHeight}
      isContentPanningEnabled={false}
      onRequestClose={onRequestClose}
    >
      <View style={styles.fill}>
        <BodyLayout {...bodyProps} bottomInset={insets.bottom} />
      </View>
    </SheetFrame>
  );
}

/** Rises as a whole with the keyboard, and scrolls when the space above the keyboard is too small. */
function FittedSheet({
  title,
  onRequestClose,
  children,
  footer,
  isScrollEnabled,
  contentStyle,
  maxHeight,
}: SheetLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const fittedHeight = SHEET_HANDLE_HEIGHT + contentHeight + (footer ? footerHeight : 0);
  const height = Math.min(fittedHeight, maxHeight - Math.max(0, keyboardHeight - insets.bottom));
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.passThrough}>
      <SnackbarHost style={[styles.snackbar, { bottom: height + SPACING.md }]} />
      <SheetFrame
        title={title}
        height={height}
        isContentPanningEnabled
        onRequestClose={onRequestClose}
      >
        <View style={styles.fill}>
          <BottomSheetScrollView
            scrollEnabled={isScrollEnabled}
            keyboardShouldPersistTaps="handled"
          >
            <View
              onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
              style={[styles.content, { paddingBottom }, contentStyle]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {!!footer && (
            <Footer bottomInset={insets.bottom} onHeightChange={setFooterHeight}>
              {footer}
            </Footer>
          )}
        </View>
      </SheetFrame>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: "box-none" },
  snackbar: { position: "absolute", left: SPACING.lg, right: SPACING.lg },
  content: { paddingHorizontal: SPACING.screen },
});
