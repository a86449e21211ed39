import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { DURATIONS_MS, SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

type OverlayProps = {
  /** The spoken name. */
  label: string;
  placement: "center" | "flex-end";
  onDismiss: () => void;
  children: ReactNode;
};

/** Dims the window and shows `children` above everything for as long as it is mounted. */
export function Overlay({ label, placement, onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <Animated.View
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      onAccessibilityEscape={onDismiss}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        testID="overlay-backdrop"
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.content,
          { justifyContent: placement, marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );

  // UIKit refuses to present anything while a Modal is being dismissed. FullWindowOverlay presents
  // no view controller, so an action can open a dialog, a route or the share sheet at once.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onDismiss()}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: "box-none",
  },
});
