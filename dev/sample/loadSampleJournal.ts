import { Asset } from "expo-asset";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import type { PhotoRef } from "@/db/records";
import { createPhotoFromUri } from "@/features/photos/createPhotoFromUri";
import { getCountryName } from "@/lib/countries";
import type { Runtime } from "@/state/createRuntime";
import { PALETTE } from "@/theme/palette";

import { SAMPLE_PHOTOS, type SamplePhotoName } from "../photos/samplePhotos";
import { SAMPLE_PLACES } from "./samplePlaces";

const CUSTOM_LIST = { name: "Coffee", color: PALETTE.ochre };

async function createSamplePhoto(runtime: Runtime, name: SamplePhotoName): Promise<PhotoRef> {
  const asset = await Asset.fromModule(SAMPLE_PHOTOS[name]).downloadAsync();
  return createPhotoFromUri(runtime, {
    uri: asset.localUri ?? asset.uri,
    shouldCopyOriginal: true,
  });
}

/** Adds the sample places, their photos and one custom list. */
export async function loadSampleJournal(runtime: Runtime): Promise<void> {
  const { journal } = runtime;
  const photos = await Promise.all(
    SAMPLE_PLACES.map(({ 9: photoName }) => photoName && createSamplePhoto(runtime, photoName)),
  );

  journal.transact(() => {
    const customList =
      journal.lists.findLive().find((list) => list.name === CUSTOM_LIST.name) ??
      journal.lists.create(CUSTOM_LIST);
    const listIdsByKey = { ...BUILT_IN_LIST_IDS, coffee: customList.id };
    journal.photos.write(photos.filter((photo) => photo !== undefined));

    SAMPLE_PLACES.forEach((row, index) => {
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
        photoId: photos[index]?.id ?? null,
      });
    });
  });
}
