import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";

import { CardSegment } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import type { Database } from "@/db/Database";
import type { PlaceFilter } from "@/db/findPlaceSummaries";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";

import { groupByYear, type PlaceListItem } from "./groupByYear";
import { appendNextPage, readPages, type PlacePages } from "./placePages";
import { PlaceRow } from "./PlaceRow";

export type PlaceListProps = {
  /** Must be memoised. A new filter scrolls the list to its start. */
  filter: PlaceFilter;
  header?: ReactElement;
  emptyState: ReactElement;
  onScroll?: ScrollViewProps["onScroll"];
};

/** The places that match `filter`, grouped by year, virtualised and read a page at a time. */
export function PlaceList({ filter, header, emptyState, onScroll }: PlaceListProps): ReactElement {
  const { database } = useRuntime().journal;
  const listRef = useRef<FlashListRef<PlaceListItem>>(null);
  const [{ places }, setPages] = usePlacesQuery(
    useCallback(
      (source: Database, current?: PlacePages) => readPages(source, filter, current),
      [filter],
    ),
  );
  const items = useMemo(() => groupByYear(places), [places]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<PlaceListItem>) =>
      item.type === "year" ? (
        <SectionHeader title={item.year} />
      ) : (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <PlaceRow place={item.place} impliedYear={item.year} searchTerms={filter.searchTerms} />
        </CardSegment>
      ),
    [filter],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      testID="place-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onScroll={onScroll}
      onEndReached={() => setPages((current) => appendNextPage(database, filter, current))}
      onEndReachedThreshold={2}
      // Anchoring would scroll new search results to a row that the old results also had.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function getItemKey(item: PlaceListItem): string {
  return item.key;
}

function getItemType(item: PlaceListItem): string {
  return item.type;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xxl },
});
