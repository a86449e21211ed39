import type { List } from "@/db/records";
import { LIST_COLORS } from "@/theme/palette";

/** Returns the first of the palette's colours that the fewest of `lists` use. */
export function pickListColor(lists: readonly Pick<List, "color">[]): string {
  const countUses = (hex: string) =>
    lists.filter(({ color }) => color.toUpperCase() === hex).length;
  return LIST_COLORS.map(({ hex }) => hex).reduce((leastUsed, hex) =>
    countUses(hex) < countUses(leastUsed) ? hex : leastUsed,
  );
}
