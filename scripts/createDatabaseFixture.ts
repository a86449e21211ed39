// Writes test/fixtures/database-v<version>.sqlite with the current schema. Run it once for each
// release that changes the schema, and never again for a released version.
import { rmSync } from "node:fs";
import path from "node:path";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { createJournal } from "@/db/createJournal";
import { buildThumbnailPath } from "@/db/photoPaths";

import { buildPlaceFields, PARIS, TOKYO, TOKYO_ADDRESS } from "../test/factories";
import { openTestDatabase } from "../test/openTestDatabase";

const version = process.argv[2] ?? "";
if (!/^\d+$/.test(version))
  throw new Error("Usage: tsx scripts/createDatabaseFixture.ts <version>");

const filePath = path.join(__dirname, `../test/fixtures/database-v${version}.sqlite`);
rmSync(filePath, { force: true });

let idCount = 0;
function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

const clock = { now: () => Date.UTC(2026, 9, 15, 12) };
const { lists, places, photos } = createJournal({
  database: openTestDatabase(filePath),
  clock,
  createId,
});

lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });
const list = lists.create({ name: "Coffee", color: "#A8730A" });
const photoId = createId();
photos.write([
  {
    ...PARIS,
    id: photoId,
    libraryAssetId: "asset-1",
    thumbnailPath: buildThumbnailPath(photoId),
    copiedPath: null,
    takenAt: "2026-09-14T10:00:00.000Z",
    thumbnailState: "pendingUpload",
  },
]);
places.create(
  buildPlaceFields({ notes: "Two lines\n☕", listIds: [list.id], photoId, source: "photo" }),
);
places.create(
  buildPlaceFields({ ...TOKYO, ...TOKYO_ADDRESS, title: "東京駅", visitedAt: "2025-12-03" }),
);
places.remove(places.create(buildPlaceFields({ title: "Deleted" })).id);

console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
