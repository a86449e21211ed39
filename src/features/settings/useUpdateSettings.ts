import { useSnackbar } from "@/components/useSnackbar";
import { translate } from "@/locales/translate";
import type { Settings } from "@/state/settingsSchema";
import { useRuntime } from "@/state/useRuntime";

/** Returns a function that applies `changes` at once and reports a failure to store them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime().stores;
  const snackbar = useSnackbar();

  return (changes) => {
    settings.update(changes).catch(() =>
      snackbar.show({
        tone: "danger",
        title: translate("settings.saveFailed"),
        detail: translate("settings.saveFailedDetail"),
      }),
    );
  };
}
