import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "../FileStore";

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStore: FileStore = {
  getUri: (path) => resolveFile(path).uri,
  exists: (path) => resolveFile(path).exists,
  readBytes: (path) => resolveFile(path).bytes(),
  readBase64: (path) => resolveFile(path).base64(),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  writeBase64: async (path, base64) =>
    prepareDestination(path).write(base64, { encoding: "base64" }),
  copyFromUri: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
  move: async (sourcePath, path) =>
    resolveFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
  remove(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  listFiles(directory) {
    // `list()` would create a native object for each of thousands of files.
    const fileNames = new Directory(Paths.document, directory).info().files ?? [];
    return fileNames.map((fileName) => `${directory}/${fileName}`);
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
};
