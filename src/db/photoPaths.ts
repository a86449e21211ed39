export const THUMBNAIL_DIRECTORY = "photos/thumbnails";
export const ORIGINAL_DIRECTORY = "photos/originals";

/** `photoId` must be a UUID; validate one from a file or the network first. */
export function buildThumbnailPath(photoId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`;
}

/** An original keeps its format, which image decoders detect without a file extension. */
export function buildOriginalPath(photoId: string): string {
  return `${ORIGINAL_DIRECTORY}/${photoId}`;
}
