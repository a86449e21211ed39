import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Returns the distance from the window's top to the place sheet, which leaves room for one pin. */
export function usePlaceSheetOffset(): number {
  const { height } = useWindowDimensions();
  return useSafeAreaInsets().top + (height >= MIN_TALL_WINDOW_HEIGHT ? 88 : 60);
}
