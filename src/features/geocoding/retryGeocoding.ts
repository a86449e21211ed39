import type { Journal } from "@/db/createJournal";

/** Returns a `failed` place to the geocoding queue, which picks up every `pending` write. */
export function retryGeocoding(journal: Journal, placeId: string): void {
  journal.places.updateAutomatically(placeId, { geocodeState: "pending" });
}
