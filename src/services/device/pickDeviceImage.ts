import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { PickedImage } from "../PhotoLibrary";

export async function pickDeviceImage(): Promise<PickedImage | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    exif: true,
    // Android's default picker returns no asset id and redacts the location.
    legacy: true,
  });
  const asset = result.assets?.[0];
  if (!asset) return null;
  // For an unknown type Android returns the user's own file, which `release` must never delete.
  if (asset.type !== "image") throw new Error(`The picked file has type ${asset.type}, not image`);

  const exif = asset.exif ?? {};
  return {
    uri: asset.uri,
    assetId: asset.assetId ?? null,
    exifTime: exif.DateTimeOriginal ?? null,
    location: {
      latitude: applyHemisphere(exif.GPSLatitude, exif.GPSLatitudeRef === "S"),
      longitude: applyHemisphere(exif.GPSLongitude, exif.GPSLongitudeRef === "W"),
    },
    release: () => new File(asset.uri).delete(),
  };
}

/** iOS reports unsigned degrees and Android signed ones; both report the hemisphere. */
function applyHemisphere(degrees: number | undefined, isNegative: boolean): number | null {
  if (degrees === undefined) return null;
  return isNegative ? -Math.abs(degrees) : degrees;
}
