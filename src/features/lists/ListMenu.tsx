import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";

import { ActionMenu, type MenuAction } from "@/components/ActionMenu";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useSnackbar } from "@/components/useSnackbar";
import { readJournalStats } from "@/db/readJournalStats";
import type { List } from "@/db/records";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

type ListMenuProps = {
  list: List;
  isVisible: boolean;
  /** Shown between editing and deleting. */
  extraActions?: readonly MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
};

/** A list's actions, and the confirmation that deleting it needs. */
export function ListMenu({
  list,
  isVisible,
  extraActions = [],
  onClose,
  onDeleted,
}: ListMenuProps): ReactElement {
  const { journal } = useRuntime();
  const snackbar = useSnackbar();
  const [confirmationMessage, setConfirmationMessage] = useState<string>();

  function requestDeletion(): void {
    const count = readJournalStats(journal.database, list.id).placeCount;
    setConfirmationMessage(
      translate(count === 0 ? "lists.deletion.emptyMessage" : "lists.deletion.message", { count }),
    );
  }

  function deleteList(): void {
    setConfirmationMessage(undefined);
    try {
      journal.lists.remove(list.id);
    } catch {
      snackbar.show({
        tone: "danger",
        title: translate("lists.deletion.failure"),
        detail: translate("lists.failureDetail"),
      });
      return;
    }
    snackbar.show({ title: translate("lists.deletion.success", { name: list.name }) });
    onDeleted?.();
  }

  const editAction: MenuAction = {
    label: translate("lists.menu.edit"),
    icon: Pencil,
    onPress: () => router.navigate({ pathname: "/list-editor", params: { id: list.id } }),
  };
  const deleteAction: MenuAction = {
    label: translate("lists.menu.delete"),
    icon: Trash,
    isDestructive: true,
    onPress: requestDeletion,
  };

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        title={list.name}
        actions={[editAction, ...extraActions, ...(list.builtIn ? [] : [deleteAction])]}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={confirmationMessage !== undefined}
        title={translate("lists.deletion.title", { name: list.name })}
        message={confirmationMessage}
        confirmLabel={translate("lists.menu.delete")}
        isDestructive
        onConfirm={deleteList}
        onCancel={() => setConfirmationMessage(undefined)}
      />
    </>
  );
}
