import { randomBytes, randomUUID } from "node:crypto";

import { createEmitter } from "@/lib/createEmitter";
import { createNetworkStatus } from "@/services/createNetworkStatus";
import type { Services } from "@/services/Services";

import { createFakeDocumentExchange } from "./fakes/createFakeDocumentExchange";
import { createFakeGeocodingApi } from "./fakes/createFakeGeocodingApi";
import { createFakePhotoLibrary } from "./fakes/createFakePhotoLibrary";
import { createFakeSignInBrowser } from "./fakes/createFakeSignInBrowser";
import { createFakeStreetView } from "./fakes/createFakeStreetView";
import { createFakeSupportApi } from "./fakes/createFakeSupportApi";
import { createFakeSyncApi } from "./fakes/createFakeSyncApi";
import { createMemoryFileStore } from "./fakes/createMemoryFileStore";
import { createMemoryStorage } from "./fakes/createMemoryStorage";
import { createTestBilling } from "./fakes/createTestBilling";
import { createTestClock } from "./fakes/createTestClock";
import { openTestDatabase } from "./openTestDatabase";

export type TestServices = Omit<Services, keyof Fakes> & Fakes;

type Fakes = ReturnType<typeof createFakes>;

function createFakes() {
  const network = createNetworkStatus();
  const files = createMemoryFileStore();
  const foreground = createEmitter();
  const syncApi = createFakeSyncApi(network);
  return {
    network,
    files,
    syncApi,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    lifecycle: { subscribeToForeground: foreground.subscribe, enterForeground: foreground.emit },
    clock: createTestClock(),
    photoLibrary: createFakePhotoLibrary(files),
    documents: createFakeDocumentExchange(),
    streetView: createFakeStreetView(),
    billing: createTestBilling(),
    signInBrowser: createFakeSignInBrowser(syncApi),
    geocodingApi: createFakeGeocodingApi(network),
    supportApi: createFakeSupportApi(network),
  };
}

const EmptyComponent = () => null;

/**
 * Creates one simulated phone that runs in plain Node. Its database and storage outlive a runtime,
 * so a second runtime on the same services is a restart.
 */
export function createHeadlessServices(): TestServices {
  const database = openTestDatabase();
  return {
    ...createFakes(),
    openDatabase: async () => database,
    random: { createUuid: () => randomUUID(), createBytes: (count) => randomBytes(count) },
    map: { MapView: EmptyComponent, Marker: EmptyComponent, Polygon: EmptyComponent },
    DatePicker: EmptyComponent,
  };
}
