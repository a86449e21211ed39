import type { List } from "@/db/records";
import type { Runtime } from "@/state/createRuntime";
import { PALETTE } from "@/theme/palette";

export function createList({ journal }: Runtime, name: string): List {
  return journal.lists.create({ name, color: PALETTE.ochre });
}

export function getListNames({ journal }: Runtime): string[] {
  return journal.lists.findLive().map(({ name }) => name);
}
