import type { Journal } from "@/db/createJournal";
import { findPhotosInUse } from "@/db/photoQueries";
import type { PhotoRef } from "@/db/records";
import type { Coordinate } from "@/lib/coordinates";

export interface PhotoIdentity {
  assetId: string;
  /** Milliseconds since the Unix epoch. */
  takenTime?: number | null;
  location?: Coordinate | null;
}

export interface ImportedPhotoIndex {
  has(photo: PhotoIdentity): boolean;
}

/** About one metre. iOS and Android round the same EXIF degrees differently. */
const COORDINATE_TOLERANCE = 1e-5;

/** Indexes the photos of live places. One without a local asset id matches on time and location. */
export function createImportedPhotoIndex(journal: Journal): ImportedPhotoIndex {
  const assetIds = new Set<string>();
  const photosByTakenTime = new Map<number, PhotoRef[]>();

  for (const photo of findPhotosInUse(journal.database)) {
    if (photo.libraryAssetId) {
      assetIds.add(photo.libraryAssetId);
    } else if (photo.takenAt) {
      const takenTime = Date.parse(photo.takenAt);
      photosByTakenTime.set(takenTime, [...(photosByTakenTime.get(takenTime) ?? []), photo]);
    }
  }

  return {
    has({ assetId, takenTime, location }) {
      if (assetIds.has(assetId)) return true;
      if (!takenTime || !location) return false;
      return (photosByTakenTime.get(takenTime) ?? []).some((photo) => isNear(photo, location));
    },
  };
}

function isNear({ latitude, longitude }: PhotoRef, location: Coordinate): boolean {
  return (
    latitude !== null &&
    longitude !== null &&
    Math.abs(latitude - location.latitude) <= COORDINATE_TOLERANCE &&
    Math.abs(longitude - location.longitude) <= COORDINATE_TOLERANCE
  );
}
