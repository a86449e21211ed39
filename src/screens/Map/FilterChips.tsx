import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, StyleSheet } from "react-native";
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useStore } from "zustand";

import { FilterChip } from "@/components/Chip";
import { useIsMotionReduced } from "@/lib/useIsMotionReduced";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { useRuntime } from "@/state/useRuntime";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";

type ChipLayout = Pick<LayoutRectangle, "x" | "width">;

interface FadingChipProps {
  scrollOffset: SharedValue<number>;
  /** The width of the row that the globe toggle leaves clear; 0 before the first layout. */
  clearWidth: number;
  layout: ChipLayout | undefined;
  onLayout(layout: ChipLayout): void;
  children: ReactNode;
}

const ALL_KEY = "all";
const TOGGLE_OVERLAP = MIN_TOUCH_SIZE / 2;

/** Fades in proportion to how much of it has slid under the globe toggle. */
function FadingChip({ scrollOffset, clearWidth, layout, onLayout, children }: FadingChipProps) {
  const fadeStyle = useAnimatedStyle(() => {
    if (!layout || clearWidth === 0) return { opacity: 1 };
    const shownWidth = scrollOffset.get() + clearWidth - layout.x;
    // Past the toggle's centre a chip is clipped, and stays opaque for assistive technology.
    const shownWidths = [-TOGGLE_OVERLAP, 0, layout.width];
    return { opacity: interpolate(shownWidth, shownWidths, [1, 0.2, 1], Extrapolation.CLAMP) };
  });

  return (
    <Animated.View onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)} style={fadeStyle}>
      {children}
    </Animated.View>
  );
}

export function FilterChips(): ReactElement {
  const { filter } = useRuntime().stores;
  const { lists } = useLists();
  const selectedListId = useStore(filter, ({ listId }) => listId);
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const [clearWidth, setClearWidth] = useState(0);
  const [layouts, setLayouts] = useState<Record<string, ChipLayout>>({});
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
  });

  // Another screen can select a filter whose chip is out of view.
  const selectedLayout = layouts[selectedListId ?? ALL_KEY];
  useEffect(() => {
    if (!selectedLayout || clearWidth === 0) return;
    const x = Math.max(0, selectedLayout.x + (selectedLayout.width - clearWidth) / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedLayout, clearWidth, isMotionReduced]);

  const options = [{ id: null, name: translate("map.allFilter"), color: undefined }, ...lists];

  return (
    <Animated.ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={translate("map.filters")}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={trackScroll}
      onLayout={({ nativeEvent }) =>
        setClearWidth(Math.max(0, nativeEvent.layout.width - TOGGLE_OVERLAP))
      }
      contentContainerStyle={styles.chips}
    >
      {options.map(({ id, name, color }) => (
        <FadingChip
          key={id ?? ALL_KEY}
          scrollOffset={scrollOffset}
          clearWidth={clearWidth}
          layout={layouts[id ?? ALL_KEY]}
          onLayout={({ x, width }) =>
            setLayouts((current) => ({ ...current, [id ?? ALL_KEY]: { x, width } }))
          }
        >
          <FilterChip
            label={name}
            color={color}
            isSelected={id === selectedListId}
            onPress={() => filter.setState({ listId: id })}
          />
        </FadingChip>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: TOGGLE_OVERLAP + SPACING.sm,
  },
});
