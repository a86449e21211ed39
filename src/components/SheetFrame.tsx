import BottomSheet from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
  useRef,
} from "react";
import { BackHandler, Platform, View } from "react-native";
import { Easing } from "react-native-reanimated";

import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS } from "@/theme/tokens";

import { Header, HEADER_HEIGHT, type HeaderProps } from "./Header";

type SheetFrameProps = {
  title: string;
  height: number;
  isContentPanningEnabled: boolean;
  onRequestClose: () => boolean | void;
  children: ReactNode;
};

const GRABBER_AREA_HEIGHT = 12;
export const SHEET_HANDLE_HEIGHT = GRABBER_AREA_HEIGHT + HEADER_HEIGHT;

// BottomSheet passes no props of ours to its handle, and remounts a handle whose identity changes.
const HeaderContext = createContext<HeaderProps>({});

const ANIMATION = { duration: DURATIONS_MS.slow, easing: Easing.out(Easing.cubic) };

/** The surface and draggable header of a Sheet. It also routes Android's back button to `onRequestClose`. */
export function SheetFrame({
  title,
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
    <HeaderContext value={{ title, onClose: onRequestClose }}>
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
    </HeaderContext>
  );
}

function SheetHandle(): ReactElement {
  const headerProps = useContext(HeaderContext);
  const styles = useStyles();
  return (
    <View>
      <View style={styles.grabberArea}>
        <View style={styles.grabber} />
      </View>
      <Header {...headerProps} />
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
  grabberArea: { height: GRABBER_AREA_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  grabber: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.mapBorder },
}));
