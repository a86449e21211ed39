import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { THUMBNAIL_SIZE } from "../PhotoLibrary";

const JPEG_QUALITY = 0.8;

/** The manipulator applies the EXIF orientation when it loads an image, and saves only pixels. */
export async function createDeviceThumbnail(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a decoded bitmap, which the garbage collector would free too late for an import.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const longSide = original.width >= original.height ? "width" : "height";
    context.resize({ [longSide]: Math.min(original[longSide], THUMBNAIL_SIZE) });

    const thumbnail = await context.renderAsync();
    nativeObjects.push(thumbnail);
    const result = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

    const temporaryFile = new File(result.uri);
    const bytes = await temporaryFile.bytes();
    temporaryFile.delete();
    return bytes;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
