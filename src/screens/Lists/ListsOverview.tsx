import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { readListSummaries } from "@/db/readListSummaries";
import { ALL_PLACES_ID } from "@/features/lists/allPlacesId";
import { useLists } from "@/state/useLists";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { SPACING } from "@/theme/tokens";

import { CoverPhotos } from "./CoverPhotos";
import { ListRow } from "./ListRow";

export function ListsOverview(): ReactElement {
  const { lists } = useLists();
  const [{ totalPlaceCount, summariesByListId }] = usePlacesQuery(readListSummaries);

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <Card>
        {lists.map((list) => {
          const summary = summariesByListId.get(list.id);
          return (
            <ListRow
              key={list.id}
              list={list}
              placeCount={summary?.placeCount}
              trailing={summary && <CoverPhotos photoIds={summary.coverPhotoIds} />}
              hasChevron
              onPress={() => openList(list.id)}
            />
          );
        })}
      </Card>
      <Card>
        <ListRow placeCount={totalPlaceCount} hasChevron onPress={() => openList(ALL_PLACES_ID)} />
      </Card>
    </ScrollView>
  );
}

function openList(id: string): void {
  router.navigate({ pathname: "/lists/[id]", params: { id } });
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
