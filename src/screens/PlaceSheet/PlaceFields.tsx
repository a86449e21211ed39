import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { TextField } from "@/components/TextField";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/db/records";
import { translate } from "@/locales/translate";
import type { PlaceValues } from "@/state/draftSchema";
import { SPACING } from "@/theme/tokens";

import { DateAndPhotoFields, type DateAndPhotoFieldsProps } from "./DateAndPhotoFields";
import { ListsField } from "./ListsField";
import { SuggestionChip } from "./SuggestionChip";

type PlaceFieldsProps = DateAndPhotoFieldsProps & { city: string | null };

export function PlaceFields({ city, ...dateAndPhotoProps }: PlaceFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      <TitleField city={city} />
      <ListsField />
      <DateAndPhotoFields {...dateAndPhotoProps} />
      <NotesField />
    </View>
  );
}

function TitleField({ city }: Pick<PlaceFieldsProps, "city">): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PlaceValues, "title">({ name: "title" });
  const isNarrow = useIsNarrowLayout();

  const citySuggestion = city !== null && value === "" && (
    <SuggestionChip
      label={translate("placeSheet.suggestions.city", { city })}
      onPress={() => onChange(city)}
      style={isNarrow ? styles.suggestionBelow : styles.suggestionInside}
    />
  );

  return (
    <View>
      <TextField
        ref={ref}
        label={translate("placeSheet.fields.title")}
        placeholder={translate("placeSheet.fields.titlePlaceholder")}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
        trailing={!isNarrow && citySuggestion}
      />
      {isNarrow && citySuggestion}
    </View>
  );
}

function NotesField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PlaceValues, "notes">({ name: "notes" });

  return (
    <TextField
      ref={ref}
      multiline
      label={translate("placeSheet.fields.notes")}
      placeholder={translate("placeSheet.fields.notesPlaceholder")}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      characterLimit={MAX_NOTES_LENGTH}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  suggestionBelow: { alignSelf: "flex-start" },
  suggestionInside: { maxWidth: "50%", marginRight: SPACING.sm },
});
