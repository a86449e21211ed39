import type { Place } from "@/db/records";
import type { Runtime } from "@/state/createRuntime";

export function readLivePlaces({ journal, stores }: Runtime): Place[] {
  return journal.places.findByIds([...stores.pins.getState().pins.keys()]);
}
