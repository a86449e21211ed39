import { Directory, File, Paths } from "expo-file-system";

import { deviceFileStore } from "./deviceFileStore";

// jest-expo runs the library's JavaScript over the in-memory file system that it ships.

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  const directory = new Directory(Paths.document, "photos");
  if (directory.exists) directory.delete();
});

test("writes into directories that do not exist yet", async () => {
  await deviceFileStore.writeBytes("photos/thumbnails/a.jpg", BYTES);

  expect(await deviceFileStore.readBytes("photos/thumbnails/a.jpg")).toEqual(BYTES);
});

test("reads a file as base64", async () => {
  await deviceFileStore.writeBytes("photos/a.jpg", BYTES);

  expect(await deviceFileStore.readBase64("photos/a.jpg")).toBe("AQID");
});

test("writes the bytes that base64 encodes", async () => {
  await deviceFileStore.writeBase64("photos/a.jpg", "AQID");

  expect([...(await deviceFileStore.readBytes("photos/a.jpg"))]).toEqual([...BYTES]);
});

test("resolves a path against the current document directory", () => {
  expect(deviceFileStore.getUri("photos/a.jpg")).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test("copies an external file over an existing one", async () => {
  const source = new File(Paths.cache, "picked.jpg");
  source.write(BYTES);
  await deviceFileStore.writeBytes("photos/a", Uint8Array.of(9));

  await deviceFileStore.copyFromUri(source.uri, "photos/a");

  expect(await deviceFileStore.readBytes("photos/a")).toEqual(BYTES);
});

test("moves a file to a new directory", async () => {
  await deviceFileStore.writeBytes("photos/old/a.jpg", BYTES);

  await deviceFileStore.move("photos/old/a.jpg", "photos/new/a.jpg");

  expect(["photos/old", "photos/new"].map(deviceFileStore.listFiles)).toEqual([
    [],
    ["photos/new/a.jpg"],
  ]);
});

test("lists nothing in a missing directory", () => {
  expect(deviceFileStore.listFiles("photos/missing")).toEqual([]);
});

test("removes a file, and ignores one that is already absent", async () => {
  await deviceFileStore.writeBytes("photos/a.jpg", BYTES);

  deviceFileStore.remove("photos/a.jpg");
  deviceFileStore.remove("photos/a.jpg");

  expect(deviceFileStore.exists("photos/a.jpg")).toBe(false);
});
