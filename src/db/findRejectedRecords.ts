import { sql } from "drizzle-orm";

import type { Database } from "./Database";
import type { SyncEntity } from "./records";

export interface RejectedRecord {
  entity: SyncEntity;
  /** The id of the list or the place; for a photo, that of its place. */
  ownerId: string;
  title: string;
}

/** Returns the live records that the server refused, by title. */
export function findRejectedRecords(database: Database): RejectedRecord[] {
  const rows = database.values<[SyncEntity, string, string]>(sql`
    with rejected as materialized (
      select entity, record_id from sync_records where pending = 1 and rejection_reason is not null
    )
    select entity, id, title from rejected cross join places on id = record_id
    where entity = 'place' and deleted_at is null
    union all
    select entity, id, title from rejected cross join places on photo_id = record_id
    where entity = 'photo' and deleted_at is null
    union all
    select entity, id, name from rejected cross join lists on id = record_id
    where entity = 'list' and deleted_at is null
    order by title
  `);
  return rows.map(([entity, ownerId, title]) => ({ entity, ownerId, title }));
}
