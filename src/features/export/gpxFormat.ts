import XmlBuilder from "fast-xml-builder";

import type { Place } from "@/db/records";
import { MAX_LONGITUDE } from "@/lib/coordinates";

import type { ExportFormat } from "./ExportFormat";

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Roamink" xmlns="http://www.topografix.com/GPX/1/1">
`;
const DECIMAL_COUNT = 7;
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

/** GPX forbids an exponent, which `String(0.0000001)` has. */
function formatDecimal(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT).replace(/\.?0+$/, "");
}

/** GPX excludes 180, which is the same meridian as -180. */
function formatLongitude(longitude: number): string {
  const text = formatDecimal(longitude);
  return Number(text) === MAX_LONGITUDE ? `-${text}` : text;
}

/** The GPX schema fixes the order of the children. */
function toWaypoint(place: Place): object {
  return {
    "@_lat": formatDecimal(place.latitude),
    "@_lon": formatLongitude(place.longitude),
    time: `${place.visitedAt}T12:00:00Z`,
    name: place.title,
    desc: place.notes,
  };
}

export const gpxFormat: ExportFormat = {
  mimeType: "application/gpx+xml",
  formatHeader: () => HEADER,
  formatPlaces: (places) =>
    builder
      .build({ wpt: places.map(toWaypoint) })
      .replace(NON_XML_CHARACTERS, "")
      // An XML parser turns a literal carriage return into a line feed.
      .replaceAll("\r", "&#13;"),
  footer: "</gpx>\n",
};
