import BottomSheet from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef } from "react";
import { BackHandler, Platform, View } from "react-native";
import { Easing } from "react-native-reanimated";

import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS } from "@/theme/tokens";

type SheetFrameProps = {
  height: number;
  isContentPanningEnabled: boolean;
  onRequestClose: () => boolean | void;
  children: ReactNode;
};

export const SHEET_HANDLE_HEIGHT = 12;

const ANIMATION = { duration: DURATIONS_MS.slow, easing: Easing.out(Easing.cubic) };

/** The draggable surface of a Sheet. It also routes Android's back button to `onRequestClose`. */
export function SheetFrame({
  height,
  isContentPanningEnabled,
  onRequestClose,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(() => [height], [height]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onRequestClose();
        return true;
      });
      return () => subscription.remove();
    }, [onRequestClose]),
  );

  function closeOrReopen(): void {
    if (onRequestClose() === false) sheetRef.current?.snapToIndex(0);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      animationConfigs={ANIMATION}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Over-dragging pads the sheet below the window, and focusing a field can scroll into that.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableContentPanningGesture={isContentPanningEnabled}
      enableBlurKeyboardOnGesture
      onClose={closeOrReopen}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.surface}
      // The defaults make the whole sheet one "adjustable" element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheet>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.handle}>
      <View style={styles.grabber} />
      <View collapsable={false} style={styles.dragArea} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  grabber: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.mapBorder },
  // Overlaps the header's title, between its buttons, so the title drags the sheet too.
  dragArea: { position: "absolute", top: 0, left: 72, right: 72, height: 60 },
}));
