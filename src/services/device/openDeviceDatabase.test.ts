import { eq } from "drizzle-orm";
import { openDatabaseSync } from "expo-sqlite";

import { listsTable } from "@/db/schema";

import * as fakeSqlite from "../../../test/fakes/expoSqlite";
import { openDeviceDatabase } from "./openDeviceDatabase";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

test("prepares no native statement for a repeated transaction", async () => {
  const connection = fakeSqlite.openDatabaseSync();
  openDatabaseSync.mockReturnValue(connection);
  const database = await openDeviceDatabase();
  const deleteList = (id) =>
    database.transaction(() => database.delete(listsTable).where(eq(listsTable.id, id)).run());
  deleteList("first");
  const prepareSync = jest.spyOn(connection, "prepareSync");

  deleteList("second");

  expect(prepareSync).not.toHaveBeenCalled();
});
