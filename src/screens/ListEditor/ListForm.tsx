import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ColorSwatches } from "@/components/ColorSwatches";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Field } from "@/components/Field";
import { IconTile } from "@/components/IconTile";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { MAX_LIST_NAME_LENGTH, type List } from "@/db/records";
import { getListIcon } from "@/features/lists/getListIcon";
import { createListFormSchema, type ListFormValues } from "@/features/lists/listFormSchema";
import { pickListColor } from "@/features/lists/pickListColor";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { playSaveHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { useRuntime } from "@/state/useRuntime";
import { LIST_COLORS } from "@/theme/palette";
import { DURATIONS_MS, SPACING } from "@/theme/tokens";

/** Edits `list`, or creates a list without it. */
export function ListForm({ list }: { list?: List }): ReactElement {
  const { journal } = useRuntime();
  const { lists } = useLists();
  const gate = usePremiumGate();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm<ListFormValues>({
    resolver: zodResolver(createListFormSchema(lists, list)),
    defaultValues: { name: list?.name ?? "", color: list?.color ?? pickListColor(lists) },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { ref: nameInputRef, ...nameField } = useController({ control, name: "name" }).field;
  const colorField = useController({ control, name: "color" }).field;

  // `autoFocus` would scroll to the field while the sheet is still below the window.
  useEffect(() => {
    if (list) return;
    const timer = setTimeout(() => setFocus("name"), DURATIONS_MS.slow);
    return () => clearTimeout(timer);
  }, [list, setFocus]);

  const saveList = handleSubmit(async (values) => {
    Keyboard.dismiss();
    // A link, a sync or a lapsed subscription can put the user at the limit with this sheet open.
    if (!list && !(await gate.ensureAllowance("lists"))) return;
    try {
      if (!list) journal.lists.create(values);
      else if (isDirty) journal.lists.update(list.id, values);
    } catch {
      setError("root", { message: translate("lists.editor.failure") });
      return;
    }
    playSaveHaptic();
    router.back();
  });

  function requestClose(): boolean {
    if (isDirty) setIsDiscardDialogVisible(true);
    else router.back();
    return !isDirty;
  }

  function discardChanges(): void {
    setIsDiscardDialogVisible(false);
    router.back();
  }

  return (
    <>
      <Sheet
        title={translate(list ? "lists.editor.editTitle" : "lists.editor.newTitle")}
        onRequestClose={requestClose}
        contentStyle={styles.content}
        footer={
          <Button
            label={translate(list ? "lists.editor.save" : "lists.editor.create")}
            isLoading={isSubmitting}
            onPress={saveList}
          />
        }
      >
        {errors.root && (
          <Banner
            tone="danger"
            title={errors.root.message}
            message={translate("lists.failureDetail")}
          />
        )}
        <TextField
          ref={nameInputRef}
          label={translate("lists.editor.name")}
          placeholder={translate("lists.editor.namePlaceholder")}
          value={nameField.value}
          onChangeText={nameField.onChange}
          error={errors.name?.message}
          characterLimit={MAX_LIST_NAME_LENGTH}
          trailing={
            <View style={styles.preview}>
              <IconTile icon={getListIcon(list?.id)} color={colorField.value} />
            </View>
          }
          enterKeyHint="done"
        />
        <Field label={translate("lists.editor.color")}>
          <View style={styles.swatches}>
            <ColorSwatches
              label={translate("lists.editor.color")}
              swatches={LIST_COLORS}
              value={colorField.value}
              onChange={colorField.onChange}
            />
          </View>
        </Field>
      </Sheet>
      <ConfirmDialog
        isVisible={isDiscardDialogVisible}
        title={translate(list ? "lists.editor.discard.editTitle" : "lists.editor.discard.newTitle")}
        message={translate("lists.editor.discard.message")}
        confirmLabel={translate(
          list ? "lists.editor.discard.editConfirm" : "lists.editor.discard.newConfirm",
        )}
        cancelLabel={translate("lists.editor.discard.cancel")}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs },
  preview: { marginRight: SPACING.sm },
  // Eight full touch targets fit in one row on a 375 pt phone.
  swatches: { marginHorizontal: -9 },
});
