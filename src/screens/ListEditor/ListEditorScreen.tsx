import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Sheet } from "@/components/Sheet";
import { ListNotFound } from "@/features/lists/ListNotFound";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";

import { ListForm } from "./ListForm";

/** Edits the list named by the `id` parameter, or creates one without it. */
export function ListEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { listsById } = useLists();
  const list = id === undefined ? undefined : listsById.get(id);

  if (id !== undefined && !list) {
    return (
      <Sheet title={translate("lists.editor.editTitle")} onRequestClose={router.back}>
        <ListNotFound />
      </Sheet>
    );
  }
  return <ListForm key={id} list={list} />;
}
