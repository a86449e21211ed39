import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { AddChip, Chip } from "@/components/Chip";
import { Field } from "@/components/Field";
import { useCreateList } from "@/features/lists/useCreateList";
import { translate } from "@/locales/translate";
import type { PlaceValues } from "@/state/draftSchema";
import { useLists } from "@/state/useLists";
import { SPACING } from "@/theme/tokens";

/** Keeps the lists in the order of selection, since the pin takes the first one's colour. */
export function ListsField(): ReactElement {
  const { lists } = useLists();
  const createList = useCreateList();
  const { getValues } = useFormContext<PlaceValues>();
  const { field } = useController<PlaceValues, "listIds">({ name: "listIds" });

  function toggleList(listId: string): void {
    const selectedIds = getValues("listIds");
    const otherIds = selectedIds.filter((id) => id !== listId);
    field.onChange(selectedIds.includes(listId) ? otherIds : [...otherIds, listId]);
  }

  async function addNewList(): Promise<void> {
    Keyboard.dismiss();
    const list = await createList();
    if (list) toggleList(list.id);
  }

  return (
    <Field label={translate("placeSheet.fields.lists")}>
      <View style={styles.chips}>
        {lists.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            color={color}
            isSelected={field.value.includes(id)}
            onPress={() => toggleList(id)}
          />
        ))}
        <AddChip label={translate("placeSheet.fields.newList")} onPress={() => void addNewList()} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
