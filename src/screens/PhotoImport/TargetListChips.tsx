import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AddChip, Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { useCreateList } from "@/features/lists/useCreateList";
import { useIsMotionReduced } from "@/lib/useIsMotionReduced";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { SPACING } from "@/theme/tokens";

interface TargetListChipsProps {
  listId: string;
  onListChange: (listId: string) => void;
}

export function TargetListChips({ listId, onListChange }: TargetListChipsProps): ReactElement {
  const { lists } = useLists();
  const createList = useCreateList();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [centersByListId, setCentersByListId] = useState<Record<string, number>>({});

  // The map's filter can preselect a list whose chip is out of view.
  const selectedCenter = centersByListId[listId];
  useEffect(() => {
    if (selectedCenter === undefined || rowWidth === 0) return;
    const x = Math.max(0, selectedCenter - rowWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, rowWidth, isMotionReduced]);

  async function selectNewList(): Promise<void> {
    const list = await createList();
    if (list) onListChange(list.id);
  }

  return (
    <View style={styles.row}>
      <Text color="textSecondary">{translate("photos.footer.addTo")}</Text>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {lists.map(({ id, name, color }) => (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByListId((centers) => ({ ...centers, [id]: layout.x + layout.width / 2 }))
            }
          >
            <Chip
              role="radio"
              label={name}
              color={color}
              isSelected={id === listId}
              onPress={() => onListChange(id)}
            />
          </View>
        ))}
        <AddChip label={translate("photos.footer.newList")} onPress={selectNewList} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginRight: -SPACING.screen,
    marginTop: -SPACING.xs,
  },
  scrollView: { flex: 1 },
  chips: { alignItems: "center", gap: SPACING.sm, paddingRight: SPACING.screen },
});
