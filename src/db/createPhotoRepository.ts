import { sql } from "drizzle-orm";

import type { WriteOptions } from "./createWriteScope";
import { isAnyOf } from "./isAnyOf";
import { prepareUpsert } from "./prepareUpsert";
import type { PhotoRef } from "./records";
import type { RepositoryContext } from "./RepositoryContext";
import { photosTable } from "./schema";

export interface PhotoRepository {
  findById(id: string): PhotoRef | undefined;
  findByIds(ids: readonly string[]): PhotoRef[];
  write(photos: readonly PhotoRef[], options?: WriteOptions): void;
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
  };
}
