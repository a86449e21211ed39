import { useRuntime } from "@/state/useRuntime";

import { usePhoto } from "./usePhoto";

/** Returns null when there is no photo or its thumbnail has not been downloaded yet. */
export function useThumbnailUri(photoId: string | null): string | null {
  const { files } = useRuntime().services;
  const photo = usePhoto(photoId);
  if (!photo || photo.thumbnailState === "pendingDownload") return null;
  return files.getUri(photo.thumbnailPath);
}
