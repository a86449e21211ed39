import { getTableColumns, isNull } from "drizzle-orm";

import { placesTable } from "./schema";

const { searchText: _searchText, ...columns } = getTableColumns(placesTable);

/** The selection that yields a `Place`. */
export const placeColumns = columns;

export const isLivePlace = isNull(placesTable.deletedAt);
