import { useWindowDimensions } from "react-native";

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 330;

/** True on the smallest phones and with large text, where a row has no room for a second column. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
