import {
  addListener,
  Asset,
  getPermissionsAsync,
  MediaType,
  PermissionStatus,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type PermissionResponse,
} from "expo-media-library";
import { getAssetInfoAsync, type AssetInfo } from "expo-media-library/legacy";
import { Platform } from "react-native";

import { PARIS } from "../../../test/factories";
import { devicePhotoLibrary } from "./devicePhotoLibrary";

// The real module extends native classes when it loads. `jest.mocked` keeps the real types.
jest.mock("expo-media-library", () => ({
  PermissionStatus: jest.requireActual("expo").PermissionStatus,
  AssetField: { MEDIA_TYPE: "mediaType", CREATION_TIME: "creationTime" },
  MediaType: { IMAGE: "image" },
  Asset: jest.fn(),
  Query: jest.fn(),
  addListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  presentPermissionsPicker: jest.fn(),
}));
jest.mock("expo-media-library/legacy", () => ({ getAssetInfoAsync: jest.fn() }));

const EXIF_TIME = "2023:12:30 23:04:00";

beforeEach(() => void jest.clearAllMocks());

function buildPermission(
  status: PermissionStatus,
  accessPrivileges: PermissionResponse["accessPrivileges"],
): PermissionResponse {
  const granted = status === PermissionStatus.GRANTED;
  return { status, accessPrivileges, granted, canAskAgain: true, expires: "never" };
}

function mockQuery(assets: Pick<AssetMetadata, "id" | "creationTime">[]) {
  const query = {
    eq: jest.fn().mockReturnThis(),
    orderBy: jest.fn().mockReturnThis(),
    offset: jest.fn().mockReturnThis(),
    limit: jest.fn().mockReturnThis(),
    exeForMetadata: jest.fn().mockResolvedValue(assets),
  } satisfies Partial<Query>;
  jest.mocked(Query).mockImplementation(() => query as unknown as Query);
  return query;
}

test.each([
  [PermissionStatus.UNDETERMINED, "none", "undetermined"],
  [PermissionStatus.DENIED, "none", "denied"],
  [PermissionStatus.GRANTED, "limited", "limited"],
  [PermissionStatus.GRANTED, "all", "granted"],
] as const)("maps status %s with %s privileges to %s", async (status, privileges, expected) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission(status, privileges));

  expect(await devicePhotoLibrary.getPermission()).toBe(expected);
});

test("asks for photos only", async () => {
  const permission = buildPermission(PermissionStatus.GRANTED, "limited");
  jest.mocked(requestPermissionsAsync).mockResolvedValue(permission);

  await devicePhotoLibrary.requestPermission();
  await devicePhotoLibrary.extendLimitedAccess();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ["photo"]);
  expect(presentPermissionsPicker).toHaveBeenCalledWith(["photo"]);
});

test("queries one page of images, newest first", async () => {
  const query = mockQuery([]);

  await devicePhotoLibrary.listAssets({ offset: 300, limit: 50 });

  expect(query.eq).toHaveBeenCalledWith("mediaType", MediaType.IMAGE);
  expect(query.orderBy).toHaveBeenCalledWith({ key: "creationTime", ascending: false });
  expect(query.offset).toHaveBeenCalledWith(300);
  expect(query.limit).toHaveBeenCalledWith(50);
});

test.each([
  [{ hasIncrementalChanges: false }, 1],
  [{ hasIncrementalChanges: true, insertedAssets: ["ph://A"] }, 1],
  [{ hasIncrementalChanges: true, deletedAssets: ["ph://A"] }, 1],
  [{ hasIncrementalChanges: true, updatedAssets: ["ph://A"] }, 0],
])("reports the event %j %i times", (event, expectedCount) => {
  const listener = jest.fn();
  devicePhotoLibrary.subscribeToChanges(listener);

  jest.mocked(addListener).mock.calls[0]?.[0](event);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ["ios", "ph://9F983DBA/L0/001", "9F983DBA/L0/001"],
  ["android", "content://media/external/images/media/42", "42"],
] as const)("on %s converts between %s and the picker's id %s", async (platform, uri, id) => {
  jest.replaceProperty(Platform, "OS", platform);
  mockQuery([{ id: uri, creationTime: 1_000 }]);

  const assets = await devicePhotoLibrary.listAssets({ offset: 0, limit: 1 });

  expect(assets).toEqual([{ id, creationTime: 1_000 }]);
  expect(devicePhotoLibrary.getAssetUri(id)).toBe(uri);
});

describe("on iOS", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  function mockAsset(methods: Partial<Asset>) {
    jest.mocked(Asset).mockImplementation(() => methods as Asset);
  }

  test("reads the library's location without opening the file's EXIF", async () => {
    mockAsset({ getLocation: async () => PARIS });

    expect(await devicePhotoLibrary.readLocation("A")).toEqual(PARIS);
    expect(Asset).toHaveBeenCalledWith("ph://A");
  });

  test.each([
    [{ "{Exif}": { DateTimeOriginal: EXIF_TIME } }, EXIF_TIME],
    [{}, null],
  ])("reads the time from the image properties %j", async (properties, expected) => {
    mockAsset({ getExif: async () => properties });

    expect(await devicePhotoLibrary.readExifTime("A")).toBe(expected);
  });

  test("resolves the original to a file, since the file system cannot read ph://", async () => {
    mockAsset({ getUri: async () => "file:///DCIM/IMG_1.HEIC" });

    expect(await devicePhotoLibrary.resolveOriginalUri("A")).toBe("file:///DCIM/IMG_1.HEIC");
  });
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  /** The native module resolves with null for a missing asset, although its type does not say so. */
  function mockAssetInfo(info: Partial<AssetInfo> | null) {
    jest.mocked(getAssetInfoAsync).mockResolvedValue(info as AssetInfo);
  }

  test("reads the location through the API that requires the unredacted original", async () => {
    mockAssetInfo({ location: PARIS });

    expect(await devicePhotoLibrary.readLocation("42")).toEqual(PARIS);
    expect(getAssetInfoAsync).toHaveBeenCalledWith("42");
  });

  test("returns null for a photo without a location", async () => {
    mockAssetInfo({});

    expect(await devicePhotoLibrary.readLocation("42")).toBeNull();
  });

  test("reads the time from the flat EXIF tags", async () => {
    mockAssetInfo({ exif: { DateTimeOriginal: EXIF_TIME } });

    expect(await devicePhotoLibrary.readExifTime("42")).toBe(EXIF_TIME);
  });

  test("rejects for a missing asset", async () => {
    mockAssetInfo(null);

    await expect(devicePhotoLibrary.readLocation("42")).rejects.toThrow("id 42");
  });
});
