import type { Clock } from "@/lib/Clock";

import type { WriteScope } from "./createWriteScope";
import type { Database } from "./Database";

export interface RepositoryContext {
  database: Database;
  scope: WriteScope;
  clock: Clock;
  createId(): string;
}
