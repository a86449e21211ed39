import type { PhotoLibrary } from "@/services/PhotoLibrary";

export const devicePhotoLibrary: PhotoLibrary = {};
