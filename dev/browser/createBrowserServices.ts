import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";

import { createGeocodingApi } from "@/api/createGeocodingApi";
import { createHttpClient } from "@/api/createHttpClient";
import { createSupportApi } from "@/api/createSupportApi";
import { createSyncApi } from "@/api/createSyncApi";
import { deviceLifecycle } from "@/services/device/deviceLifecycle";
import { deviceRandomSource } from "@/services/device/deviceRandomSource";
import type { Services } from "@/services/Services";

import { devBilling } from "../billing/devBilling";
import { browserMapComponents } from "../map/browserMapComponents";
import { browserPhotoLibrary } from "../photos/browserPhotoLibrary";
import { openBrowserDatabase } from "./browserDatabase";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserDocumentExchange } from "./browserDocumentExchange";
import { browserNetwork } from "./browserNetwork";
import { browserSignInBrowser } from "./browserSignInBrowser";
import { browserStreetView } from "./browserStreetView";
import { loadBrowserFileStore } from "./loadBrowserFileStore";

// On the web, expo-constants reads a copy of the app config that Metro caches between runs.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:5050";

export async function createBrowserServices(): Promise<Services> {
  const httpClient = createHttpClient(API_URL);
  httpClient.interceptors.request.use((request) => {
    if (browserNetwork.isOnline()) return request;
    throw new AxiosError("The preview is offline", AxiosError.ERR_NETWORK);
  });

  return {
    openDatabase: openBrowserDatabase,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    files: await loadBrowserFileStore(),
    network: browserNetwork,
    lifecycle: deviceLifecycle,
    clock: Date,
    random: deviceRandomSource,
    map: browserMapComponents,
    DatePicker: BrowserDatePicker,
    photoLibrary: browserPhotoLibrary,
    documents: browserDocumentExchange,
    streetView: browserStreetView,
    billing: devBilling,
    signInBrowser: browserSignInBrowser,
    geocodingApi: createGeocodingApi(httpClient),
    syncApi: createSyncApi(httpClient),
    supportApi: createSupportApi(httpClient),
  };
}
