import AsyncStorage from "@react-native-async-storage/async-storage";

import { createGeocodingApi } from "@/api/createGeocodingApi";
import { createHttpClient } from "@/api/createHttpClient";
import { createSupportApi } from "@/api/createSupportApi";
import { createSyncApi } from "@/api/createSyncApi";

import type { Services } from "../Services";
import { createDeviceNetworkStatus } from "./createDeviceNetworkStatus";
import { createDeviceStreetView } from "./createDeviceStreetView";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceDocumentExchange } from "./deviceDocumentExchange";
import { deviceFileStore } from "./deviceFileStore";
import { deviceLifecycle } from "./deviceLifecycle";
import { devicePhotoLibrary } from "./devicePhotoLibrary";
import { deviceRandomSource } from "./deviceRandomSource";
import { deviceSecureStorage } from "./deviceSecureStorage";
import { deviceSignInBrowser } from "./deviceSignInBrowser";
import { mapComponents } from "./mapComponents";
import { openDeviceDatabase } from "./openDeviceDatabase";
import { readAppConfig } from "./readAppConfig";
import { unavailableBilling } from "./unavailableBilling";

export function createDeviceServices(): Services {
  const httpClient = createHttpClient(readAppConfig().apiUrl);
  return {
    openDatabase: openDeviceDatabase,
    keyValueStorage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    files: deviceFileStore,
    network: createDeviceNetworkStatus(),
    lifecycle: deviceLifecycle,
    clock: Date,
    random: deviceRandomSource,
    map: mapComponents,
    DatePicker: DeviceDatePicker,
    photoLibrary: devicePhotoLibrary,
    documents: deviceDocumentExchange,
    streetView: createDeviceStreetView(),
    billing: unavailableBilling,
    signInBrowser: deviceSignInBrowser,
    geocodingApi: createGeocodingApi(httpClient),
    syncApi: createSyncApi(httpClient),
    supportApi: createSupportApi(httpClient),
  };
}
