import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { getCountryName } from "@/lib/countries";
import type { Runtime } from "@/state/createRuntime";
import { PALETTE } from "@/theme/palette";

import { SAMPLE_PLACES } from "./samplePlaces";

const CUSTOM_LIST = { name: "Coffee", color: PALETTE.ochre };

/** Adds the sample places and one custom list. */
export async function loadSampleJournal(runtime: Runtime): Promise<void> {
  const { journal } = runtime;

  journal.transact(() => {
    const customList =
      journal.lists.findLive().find((list) => list.name === CUSTOM_LIST.name) ??
      journal.lists.create(CUSTOM_LIST);
    const listIdsByKey = { ...BUILT_IN_LIST_IDS, coffee: customList.id };

    for (const row of SAMPLE_PLACES) {
      const [visitedAt, title, latitude, longitude, city, region, countryCode, lists, notes] = row;
      journal.places.create({
        title,
        latitude,
        longitude,
        visitedAt,
        city,
        countryCode,
        address: [...new Set([city, region, getCountryName(countryCode)])].join(", "),
        geocodeState: "done",
        notes: notes ?? "",
        listIds: lists.map((key) => listIdsByKey[key]),
      });
    }
  });
}
