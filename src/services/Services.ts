import type { GeocodingApi } from "@/api/createGeocodingApi";
import type { SupportApi } from "@/api/createSupportApi";
import type { SyncApi } from "@/api/createSyncApi";
import type { Database } from "@/db/Database";
import type { Clock } from "@/lib/Clock";

import type { AppLifecycle } from "./AppLifecycle";
import type { Billing } from "./Billing";
import type { DatePickerComponent } from "./DatePicker";
import type { DocumentExchange } from "./DocumentExchange";
import type { FileStore } from "./FileStore";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { MapComponents } from "./MapComponents";
import type { NetworkStatus } from "./NetworkStatus";
import type { PhotoLibrary } from "./PhotoLibrary";
import type { RandomSource } from "./RandomSource";
import type { SignInBrowser } from "./SignInBrowser";
import type { StreetView } from "./StreetView";

/** Everything that needs a stand-in somewhere. An entry point passes it to `App`. */
export interface Services {
  /** Opens the database and applies the migrations. */
  openDatabase(): Promise<Database>;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileStore;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  clock: Clock;
  random: RandomSource;
  map: MapComponents;
  DatePicker: DatePickerComponent;
  photoLibrary: PhotoLibrary;
  documents: DocumentExchange;
  streetView: StreetView;
  billing: Billing;
  signInBrowser: SignInBrowser;
  geocodingApi: GeocodingApi;
  syncApi: SyncApi;
  supportApi: SupportApi;
}
