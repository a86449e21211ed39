import { useState } from "react";

import type { PhotoRef } from "@/db/records";
import type { Services } from "@/services/Services";
import { useRuntime } from "@/state/useRuntime";

import { usePhoto } from "./usePhoto";
import { useThumbnailUri } from "./useThumbnailUri";

export interface OriginalPhoto {
  /** The original, or the thumbnail when there is none or it has failed to load. */
  uri: string | null;
  /** Shown while `uri` loads, which can be a download. */
  thumbnailUri: string | null;
  handleError(): void;
}

export function useOriginalPhoto(photoId: string | null): OriginalPhoto {
  const { services } = useRuntime();
  const photo = usePhoto(photoId);
  const thumbnailUri = useThumbnailUri(photoId);
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const originalUri = photo && photo.id !== failedPhotoId ? getOriginalUri(services, photo) : null;

  return {
    uri: originalUri ?? thumbnailUri,
    thumbnailUri,
    handleError: () => setFailedPhotoId(photoId),
  };
}

function getOriginalUri({ files, photoLibrary }: Services, photo: PhotoRef): string | null {
  if (photo.copiedPath) return files.getUri(photo.copiedPath);
  return photo.libraryAssetId ? photoLibrary.getAssetUri(photo.libraryAssetId) : null;
}
