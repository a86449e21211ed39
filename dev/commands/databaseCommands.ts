import { sql } from "drizzle-orm";

import type { DevCommands } from "./DevCommand";

export const DATABASE_COMMANDS: DevCommands = {
  failWrites: {
    label: "Make saving fail",
    run: ({ journal }) => void journal.database.run(sql`pragma query_only = true`),
  },
  allowWrites: {
    label: "Let saving work",
    run: ({ journal }) => void journal.database.run(sql`pragma query_only = false`),
  },
  /** Takes a place's id, and deletes the place as another device would. */
  deletePlace: { run: ({ journal }, id) => journal.places.remove(String(id)) },
};
