import type { SnackbarMessage } from "@/components/SnackbarProvider";
import { useSnackbar } from "@/components/useSnackbar";
import { translate } from "@/locales/translate";

/** Returns a function that makes a snackbar's Undo action, which reports it when `undo` throws. */
export function useUndoAction(): (undo: () => void) => SnackbarMessage["action"] {
  const snackbar = useSnackbar();

  return (undo) => ({
    label: translate("common.undo"),
    onPress() {
      try {
        undo();
      } catch {
        snackbar.show({
          tone: "danger",
          title: translate("placeSheet.errors.undoTitle"),
          detail: translate("placeSheet.errors.writeMessage"),
        });
      }
    },
  });
}
