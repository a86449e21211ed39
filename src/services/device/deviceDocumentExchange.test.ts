import { shareAsync } from "expo-sharing";

import { deviceDocumentExchange } from "./deviceDocumentExchange";

const mockFiles = new Map<string, { bytes: number[]; lastModified: number }>();
let mockPickedUri = "";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "picked" }));
jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
  }
  class File extends Entry {
    static pickFileAsync = async () => ({ result: new File(mockPickedUri) });
    get exists() {
      return mockFiles.has(this.uri);
    }
    get lastModified() {
      return mockFiles.get(this.uri)?.lastModified;
    }
    create = () => mockFiles.set(this.uri, { bytes: [], lastModified: Date.now() });
    delete = () => mockFiles.delete(this.uri);
    copy = async ({ uri }: File) => mockFiles.set(uri, mockFiles.get(this.uri)!);
    move = (destination: File) => this.copy(destination).then(this.delete);
    open() {
      const { bytes } = mockFiles.get(this.uri)!;
      const unreadBytes = [...bytes];
      return {
        readBytes: (count: number) => Uint8Array.from(unreadBytes.splice(0, count)),
        writeBytes: (chunk: Uint8Array) => bytes.push(...chunk),
        close() {},
      };
    }
  }
  class Directory extends Entry {
    create() {}
    list = () => [...mockFiles.keys()].map((uri) => new File(uri));
  }
  return { File, Directory, FileMode: {}, Paths: { cache: "file:///cache" } };
});

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
});

it.each([
  ["keeps the user's own file on Android", "content://drive/1", ["content://drive/1"]],
  ["removes the picker's copy on iOS", "file:///tmp/Inbox/backup.json", []],
])("reads a picked file and %s", async (_name, uri, expectedUris) => {
  mockPickedUri = uri;
  mockFiles.set(uri, { bytes: [1, 2], lastModified: 0 });
  const chunks: Uint8Array[] = [];

  const document = await deviceDocumentExchange.pick();
  await document?.read(async (chunk) => void chunks.push(chunk));
  document?.release();

  expect(chunks).toEqual([Uint8Array.of(1, 2)]);
  expect([...mockFiles.keys()]).toEqual(expectedUris);
});

it("shares the text as a UTF-8 file", async () => {
  const document = await deviceDocumentExchange.write("a.csv", async (writeText) => writeText("é"));
  await document.share("text/csv");

  const uri = "file:///cache/documents/a.csv";
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "text/csv" });
  expect(mockFiles.get(uri)?.bytes).toEqual([0xc3, 0xa9]);
});

it("removes a file whose writing failed", async () => {
  const writing = deviceDocumentExchange.write("a.csv", () => Promise.reject(new Error("ENOSPC")));
  await expect(writing).rejects.toThrow("ENOSPC");
  expect(mockFiles.size).toBe(0);
});

it.each([
  [59, 1],
  [61, 0],
])("after %d minutes keeps %d shared files", async (minuteCount, expectedCount) => {
  await deviceDocumentExchange.write("a.csv", async () => {});
  jest.advanceTimersByTime(minuteCount * 60_000);
  deviceDocumentExchange.removeExpiredFiles();
  expect(mockFiles.size).toBe(expectedCount);
});
