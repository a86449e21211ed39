import { THUMBNAIL_SIZE } from "@/services/PhotoLibrary";

import { createSimulatedLibrary } from "./createSimulatedLibrary";
import { SAMPLE_ASSETS } from "./sampleAssets";

async function renderThumbnail(uri: string): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, THUMBNAIL_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserPhotoLibrary = createSimulatedLibrary(renderThumbnail);

browserPhotoLibrary.configure({
  assets: SAMPLE_ASSETS,
  permission: "undetermined",
  sharedAssetCount: 2,
  pickedAssetId: "sample-2",
});
