/** Formats consecutive elements of a JSON array, one a line. `startIndex` is the first one's index. */
export function formatJsonElements(elements: readonly object[], startIndex: number): string {
  return elements
    .map((element, offset) => `${startIndex + offset === 0 ? "" : ","}\n${JSON.stringify(element)}`)
    .join("");
}
