import { BUILT_IN_LISTS } from "./builtInLists";
import type { PlaceRepository } from "./createPlaceRepository";
import type { WriteOptions } from "./createWriteScope";
import { prepareUpsert } from "./prepareUpsert";
import type { List } from "./records";
import type { RepositoryContext } from "./RepositoryContext";
import { listsTable } from "./schema";
import { computeUserEditTimestamp, toTimestamp } from "./timestamps";

export type ListChanges = Partial<Pick<List, "name" | "color" | "sortOrder" | "deletedAt">>;

export interface ListRepository {
  /** Returns every list in the user's order, deleted ones included. */
  findAll(): List[];
  findLive(): List[];
  create(fields: Pick<List, "name" | "color">): List;
  update(id: string, changes: ListChanges): List;
  reorder(orderedIds: readonly string[]): void;
  /** Soft-deletes a user's list and removes its id from every place. */
  remove(id: string): void;
  /** Stores whole records with their own timestamps, for sync, restore and migration. */
  write(lists: readonly List[], options?: WriteOptions): void;
}

export function createListRepository(
  { database, scope, clock, createId }: RepositoryContext,
  places: PlaceRepository,
): ListRepository {
  database.insert(listsTable).values(BUILT_IN_LISTS).onConflictDoNothing().run();

  const upsertRow = prepareUpsert(database, listsTable);
  const selectAll = database
    .select()
    .from(listsTable)
    .orderBy(listsTable.sortOrder, listsTable.id)
    .prepare();

  function getById(id: string): List {
    const list = selectAll.all().find((candidate) => candidate.id === id);
    if (!list) throw new Error(`No list has id ${id}`);
    return list;
  }

  function write(lists: readonly List[], { isPending = true }: WriteOptions = {}): void {
    scope.transact((change) => {
      for (const list of lists) {
        upsertRow(list);
        if (isPending) scope.markPending("list", list.id);
        change.lists.push(list);
      }
    });
  }

  function update(id: string, changes: ListChanges): List {
    const current = getById(id);
    const updatedAt = computeUserEditTimestamp(current.updatedAt, clock.now());
    const list = { ...current, ...changes, updatedAt };
    write([list]);
    return list;
  }

  return {
    findAll: () => selectAll.all(),
    findLive: () => selectAll.all().filter((list) => list.deletedAt === null),
    create({ name, color }) {
      const list: List = {
        id: createId(),
        name,
        color,
        builtIn: false,
        sortOrder: (selectAll.all().at(-1)?.sortOrder ?? -1) + 1,
        updatedAt: toTimestamp(clock.now()),
        deletedAt: null,
      };
      write([list]);
      return list;
    },
    update,
    reorder(orderedIds) {
      scope.transact(() => {
        orderedIds.forEach((id, sortOrder) => {
          if (getById(id).sortOrder !== sortOrder) update(id, { sortOrder });
        });
      });
    },
    remove(id) {
      if (getById(id).builtIn) throw new Error(`List ${id} is built in and cannot be deleted`);
      scope.transact(() => {
        update(id, { deletedAt: toTimestamp(clock.now()) });
        places.removeListId(id);
      });
    },
    write,
  };
}
