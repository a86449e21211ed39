import { and, eq, sql } from "drizzle-orm";

import type { WriteOptions } from "./createWriteScope";
import { isAnyOf } from "./isAnyOf";
import { prepareUpsert } from "./prepareUpsert";
import type { PhotoRef } from "./records";
import type { RepositoryContext } from "./RepositoryContext";
import { photosTable, syncRecordsTable } from "./schema";

export interface PhotoRepository {
  findById(id: string): PhotoRef | undefined;
  findByIds(ids: readonly string[]): PhotoRef[];
  write(photos: readonly PhotoRef[], options?: WriteOptions): void;
  /** Deletes the records and their sync records, but not their files. */
  remove(ids: readonly string[]): void;
}

export function createPhotoRepository({ database, scope }: RepositoryContext): PhotoRepository {
  const upsertRow = prepareUpsert(database, photosTable);
  const selectByIds = database
    .select()
    .from(photosTable)
    .where(isAnyOf(photosTable.id, sql.placeholder("ids")))
    .prepare();

  function findByIds(ids: readonly string[]): PhotoRef[] {
    return selectByIds.all({ ids: JSON.stringify(ids) });
  }

  return {
    findById: (id) => findByIds([id])[0],
    findByIds,
    write(photos, { isPending = true } = {}) {
      scope.transact((change) => {
        for (const photo of photos) {
          upsertRow(photo);
          if (isPending) scope.markPending("photo", photo.id);
          change.photoIds.push(photo.id);
        }
      });
    },
    remove(ids) {
      const idsJson = JSON.stringify(ids);
      scope.transact((change) => {
        database.delete(photosTable).where(isAnyOf(photosTable.id, idsJson)).run();
        database
          .delete(syncRecordsTable)
          .where(
            and(eq(syncRecordsTable.entity, "photo"), isAnyOf(syncRecordsTable.recordId, idsJson)),
          )
          .run();
        for (const id of ids) change.photoIds.push(id);
      });
    },
  };
}
