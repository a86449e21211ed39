import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Text } from "@/components/Text";
import { useSnackbar } from "@/components/useSnackbar";
import { readListSummaries } from "@/db/readListSummaries";
import type { List } from "@/db/records";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { useRuntime } from "@/state/useRuntime";
import { DURATIONS_MS, SPACING } from "@/theme/tokens";

import { SortableListRow } from "./SortableListRow";

export function SortableLists(): ReactElement {
  const { journal } = useRuntime();
  const snackbar = useSnackbar();
  const { lists } = useLists();
  const [{ summariesByListId }] = usePlacesQuery(readListSummaries);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order, so a failed save remounts it with the stored one.
  const [failureCount, setFailureCount] = useState(0);

  function moveList(list: List, index: number): boolean {
    const orderedIds = lists.map(({ id }) => id).filter((id) => id !== list.id);
    orderedIds.splice(index, 0, list.id);
    try {
      journal.lists.reorder(orderedIds);
      return true;
    } catch {
      setFailureCount(failureCount + 1);
      snackbar.show({
        tone: "danger",
        title: translate("lists.reorder.failure"),
        detail: translate("lists.failureDetail"),
      });
      return false;
    }
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Text variant="caption" color="textMuted">
        {translate("lists.reorder.hint")}
      </Text>
      <Sortable.Grid
        key={failureCount}
        data={[...lists]}
        renderItem={({ item, index }) => (
          <SortableListRow
            list={item}
            placeCount={summariesByListId.get(item.id)?.placeCount}
            index={index}
            listCount={lists.length}
            onMove={moveList}
          />
        )}
        rowGap={SPACING.sm}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        // Activation takes a frame, in which a quick drag would exceed the default of 5 pt and fail.
        dragActivationFailOffset={Infinity}
        activationAnimationDuration={DURATIONS_MS.fast}
        dropAnimationDuration={DURATIONS_MS.medium}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        scrollableRef={scrollViewRef}
        onDragStart={playSelectionHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ data, toIndex }) => data[toIndex] && moveList(data[toIndex], toIndex)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xxl },
});
