import type { PhotoLibrary } from "@/services/PhotoLibrary";

export function createFakePhotoLibrary(_files: unknown): PhotoLibrary {
  return {};
}
