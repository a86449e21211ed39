import { createListRepository, type ListRepository } from "./createListRepository";
import { createPhotoRepository, type PhotoRepository } from "./createPhotoRepository";
import { createPlaceRepository, type PlaceRepository } from "./createPlaceRepository";
import { createWriteScope, type WriteScope } from "./createWriteScope";
import type { Database } from "./Database";
import type { RepositoryContext } from "./RepositoryContext";

/** The phone's source of truth. Every write goes through a repository or `transact`. */
export interface Journal extends WriteScope {
  /** For the query functions in this directory. */
  database: Database;
  places: PlaceRepository;
  lists: ListRepository;
  photos: PhotoRepository;
}

export function createJournal(dependencies: Omit<RepositoryContext, "scope">): Journal {
  const scope = createWriteScope(dependencies.database);
  const context = { ...dependencies, scope };
  const places = createPlaceRepository(context);
  return {
    ...scope,
    database: dependencies.database,
    places,
    lists: createListRepository(context, places),
    photos: createPhotoRepository(context),
  };
}
