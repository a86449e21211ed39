import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Follows the Reduce Motion setting. Reanimated's `useReducedMotion` reads it only at launch. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsReduced(true);
    });
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
