import { SaxesParser } from "saxes";

/** Returns each waypoint's attributes and children, in order. It throws on malformed XML. */
export function parseGpx(text: string): Record<string, string>[] {
  const waypoints: Record<string, string>[] = [];
  const parser = new SaxesParser();
  let childName: string | null = null;
  parser.on("opentag", ({ name, attributes }) => {
    if (name === "wpt") waypoints.push({ ...attributes });
    else if (name !== "gpx") childName = name;
  });
  parser.on("text", (content) => {
    if (childName) Object.assign(waypoints.at(-1) ?? {}, { [childName]: content });
  });
  parser.on("closetag", () => (childName = null));
  parser.write(text).close();
  return waypoints;
}
