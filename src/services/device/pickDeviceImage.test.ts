import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import { pickDeviceImage } from "./pickDeviceImage";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

function mockPickedAsset(fields: Partial<ImagePickerAsset>) {
  const asset: ImagePickerAsset = {
    type: "image",
    uri: "file:///cache/picked.jpg",
    width: 4032,
    height: 3024,
    ...fields,
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test.each([
  ["unsigned degrees from iOS", 33.45, 70.67],
  ["signed degrees from Android", -33.45, -70.67],
])("reads %s in the south-west", async (_name, GPSLatitude, GPSLongitude) => {
  mockPickedAsset({
    exif: { GPSLatitude, GPSLongitude, GPSLatitudeRef: "S", GPSLongitudeRef: "W" },
  });

  expect((await pickDeviceImage())?.location).toEqual({ latitude: -33.45, longitude: -70.67 });
});

test("returns the asset id and the EXIF time", async () => {
  mockPickedAsset({ assetId: "A/L0/001", exif: { DateTimeOriginal: "2023:12:30 23:04:00" } });

  expect(await pickDeviceImage()).toMatchObject({
    assetId: "A/L0/001",
    exifTime: "2023:12:30 23:04:00",
  });
});

test("accepts an image without an asset id or EXIF", async () => {
  mockPickedAsset({ exif: null });

  expect(await pickDeviceImage()).toMatchObject({
    assetId: null,
    exifTime: null,
    location: { latitude: null, longitude: null },
  });
});

test("returns null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDeviceImage()).toBeNull();
});

test("rejects a file that is not an image", async () => {
  mockPickedAsset({ type: null, uri: "content://documents/1" });

  await expect(pickDeviceImage()).rejects.toThrow("type null");
});

test("deletes the picker's copy on release", async () => {
  const copy = new File(Paths.cache, "picked.jpg");
  copy.create();
  mockPickedAsset({ uri: copy.uri });

  (await pickDeviceImage())?.release();

  expect(copy.exists).toBe(false);
});
