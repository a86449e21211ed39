import type { PhotoLibrary } from "@/services/PhotoLibrary";

export const browserPhotoLibrary: PhotoLibrary = {};
