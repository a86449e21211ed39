import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "./viewport";

/** Returns a view's size, which is `estimatedSize` until its first layout, and its `onLayout`. */
export function useLayoutSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: estimatedSize.width, height: estimatedSize.height });

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    if (!isHidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, updateSize];
}
