import { generatePlaces } from "./generatePlaces";

const CATEGORIES = ["travel", "Nature", "Restaurants", "Markets", undefined];

/** Returns usable entries of a legacy store, with each spelling of coordinates and dates. */
export function generateLegacyEntries(count: number): object[] {
  return generatePlaces(count).map((place, index) => ({
    id: index + 1,
    name: place.title,
    lat: index % 2 === 0 ? place.latitude : String(place.latitude),
    lng: index % 2 === 0 ? place.longitude : String(place.longitude),
    date: [place.visitedAt, place.createdAt, Date.parse(place.createdAt)][index % 3],
    note: place.notes,
    category: CATEGORIES[index % CATEGORIES.length],
  }));
}
