import { File, Paths } from "expo-file-system";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import { createDeviceThumbnail } from "./createDeviceThumbnail";

jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

/** `width` and `height` are upright, as both platforms report them after loading. */
function mockImage(width: number, height: number) {
  const savedFile = new File(Paths.cache, "thumbnail.jpg");
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      savedFile.write(JPEG_BYTES);
      return { uri: savedFile.uri, width, height };
    }),
  } satisfies Partial<ImageRef>;
  const context = {
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
  } satisfies Partial<ImageManipulatorContext>;
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image, savedFile };
}

test.each([
  ["a portrait", 3024, 4032, { height: 512 }],
  ["a landscape", 4032, 3024, { width: 512 }],
  ["a small image", 300, 200, { width: 300 }],
])("limits the long side of %s", async (_name, width, height, expectedSize) => {
  const { context } = mockImage(width, height);

  await createDeviceThumbnail("ph://A");

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("encodes a HEIC as a JPEG", async () => {
  const { image } = mockImage(3024, 4032);

  expect(await createDeviceThumbnail("file:///cache/IMG_1.heic")).toEqual(JPEG_BYTES);
  expect(image.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: SaveFormat.JPEG }),
  );
});

test("deletes the manipulator's temporary file", async () => {
  const { savedFile } = mockImage(3024, 4032);

  await createDeviceThumbnail("ph://A");

  expect(savedFile.exists).toBe(false);
});

test("releases the context and both bitmaps, even when saving fails", async () => {
  const { context, image } = mockImage(3024, 4032);
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(createDeviceThumbnail("ph://A")).rejects.toThrow("ENOSPC");

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
