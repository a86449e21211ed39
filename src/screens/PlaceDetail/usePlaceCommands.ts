import { useSnackbar } from "@/components/useSnackbar";
import type { Place } from "@/db/records";
import { retryGeocoding } from "@/features/geocoding/retryGeocoding";
import { releasePhoto } from "@/features/photos/releasePhoto";
import { removePlacePhoto } from "@/features/photos/removePlacePhoto";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

interface PlaceCommands {
  deletePlace(onDeleted: () => void): void;
  removePhoto(): void;
  retryAddress(): void;
}

/** The writes that Place Detail makes. Each reports its own failure, with Retry. */
export function usePlaceCommands(place: Place): PlaceCommands {
  const runtime = useRuntime();
  const { journal } = runtime;
  const snackbar = useSnackbar();

  function attemptWrite(write: () => void): void {
    try {
      write();
    } catch {
      snackbar.show({
        tone: "danger",
        title: translate("placeDetail.writeFailed"),
        detail: translate("placeDetail.writeFailedDetail"),
        action: { label: translate("common.retry"), onPress: () => attemptWrite(write) },
      });
    }
  }

  function deletePlace(onDeleted: () => void): void {
    journal.places.remove(place.id);
    onDeleted();
    snackbar.show({
      title: translate("placeDetail.deletePlace.done"),
      detail: place.title,
      action: {
        label: translate("common.undo"),
        onPress: () => attemptWrite(() => journal.places.update(place.id, { deletedAt: null })),
      },
      onExpire: () => place.photoId && releasePhoto(runtime, place.photoId),
    });
  }

  function removePhoto(): void {
    removePlacePhoto(runtime, place.id);
    snackbar.show({ title: translate("placeDetail.removePhoto.done") });
  }

  return {
    deletePlace: (onDeleted) => attemptWrite(() => deletePlace(onDeleted)),
    removePhoto: () => attemptWrite(removePhoto),
    retryAddress: () => attemptWrite(() => retryGeocoding(journal, place.id)),
  };
}
