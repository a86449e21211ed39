import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { AddChip, Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { useCreateList } from "@/features/lists/useCreateList";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { useUsage } from "@/features/premium/useUsage";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { useSetting } from "@/state/useSetting";
import { SPACING } from "@/theme/tokens";

interface PickerFooterProps {
  selectedCount: number;
  listId: string;
  onListChange: (listId: string) => void;
  onImport: () => void;
}

export function PickerFooter({
  selectedCount,
  listId,
  onListChange,
  onImport,
}: PickerFooterProps): ReactElement {
  const { lists } = useLists();
  const createList = useCreateList();
  const placeCount = useUsage("places");
  const isPremium = useSetting("premiumActive");

  async function selectNewList(): Promise<void> {
    const list = await createList();
    if (list) onListChange(list.id);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.lists}
        contentContainerStyle={styles.listsContent}
      >
        <Text color="textSecondary">{translate("photos.footer.addTo")}</Text>
        {lists.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={color}
            isSelected={id === listId}
            onPress={() => onListChange(id)}
          />
        ))}
        <AddChip label={translate("photos.footer.newList")} onPress={selectNewList} />
      </ScrollView>
      <Button
        label={
          selectedCount === 0
            ? translate("photos.footer.select")
            : translate("photos.footer.import", { count: selectedCount })
        }
        isDisabled={selectedCount === 0}
        onPress={onImport}
      />
      {!isPremium && (
        <Text variant="caption" color="textMuted" align="center" isTabular>
          {translate("photos.footer.usage", { count: placeCount, limit: FREE_LIMITS.places })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lists: { marginHorizontal: -SPACING.screen, marginTop: -SPACING.xs },
  listsContent: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
