import { backup } from "./en/backup";
import { colors } from "./en/colors";
import { common } from "./en/common";
import { dataExport } from "./en/dataExport";
import { documents } from "./en/documents";
import { legal } from "./en/legal";
import { lists } from "./en/lists";
import { map } from "./en/map";
import { migration } from "./en/migration";
import { paywall } from "./en/paywall";
import { photos } from "./en/photos";
import { placeDetail } from "./en/placeDetail";
import { placeSheet } from "./en/placeSheet";
import { settings } from "./en/settings";
import { shell } from "./en/shell";
import { stats } from "./en/stats";
import { support } from "./en/support";
import { sync } from "./en/sync";

export const en = {
  backup,
  colors,
  common,
  dataExport,
  documents,
  legal,
  lists,
  map,
  migration,
  paywall,
  photos,
  placeDetail,
  placeSheet,
  settings,
  shell,
  stats,
  support,
  sync,
};
