import type { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

import type { SamplePhotoName } from "../photos/samplePhotos";

export type SampleListKey = keyof typeof BUILT_IN_LIST_IDS | "coffee";

type SamplePlace = [
  visitedAt: string,
  title: string,
  latitude: number,
  longitude: number,
  city: string,
  region: string,
  countryCode: string,
  lists: SampleListKey[],
  notes?: string,
  photo?: SamplePhotoName,
];

/** Fewer than the free limit, so that a place can still be added. */
// prettier-ignore
export const SAMPLE_PLACES: readonly SamplePlace[] = [
  ["2026-11-08", "Autumn under Aizkorri", 42.9755, -2.2903, "Zegama", "Basque Country", "ES", ["nature", "travel"], "The larches had just turned. Three hours up, bean stew at the bottom.", "aitzgorri"],
  ["2026-11-06", "Pintxos in the old town", 43.3238, -1.9846, "San Sebastián", "Basque Country", "ES", ["restaurants"], "Anchovies first, then the burnt cheesecake. Go before eight."],
  ["2026-09-14", "Sunset from the Peninha", 38.7686, -9.4603, "Sintra", "Lisbon", "PT", ["memories", "nature"], "We had the hilltop to ourselves and stayed until the lighthouse came on.", "hilltopSunset"],
  ["2026-09-13", "Grilled sardines by the harbour", 38.6968, -9.4204, "Cascais", "Lisbon", "PT", ["restaurants"], "Ask for the table by the wall."],
  ["2026-09-11", "Figs at the Ribeira market", 38.7071, -9.1459, "Lisbon", "Lisbon", "PT", ["restaurants", "travel"], "The last of the season, still warm from the crate.", "fig"],
  ["2026-09-10", "Café A Brasileira", 38.7107, -9.1421, "Lisbon", "Lisbon", "PT", ["coffee"], "A bica at the counter, like everyone else."],
  ["2026-08-02", "Above Fuente Dé", 43.1582, -4.8066, "Camaleño", "Cantabria", "ES", ["nature", "travel"], "First cable car of the day. Snow in the gullies, even in August.", "picosDeEuropa"],
  ["2026-06-19", "Forest trail", 57.1745, -3.8146, "Aviemore", "Scotland", "GB", ["nature"], "Red squirrels, and not one other walker."],
  ["2026-06-16", "Arthur’s Seat", 55.9441, -3.1618, "Edinburgh", "Scotland", "GB", ["travel", "nature"]],
  ["2026-05-09", "Painting class in Montmartre", 48.8865, 2.3408, "Paris", "Île-de-France", "FR", ["memories"], "Maya’s birthday present. My Sacré-Cœur looks like a meringue.", "paintbrushes"],
  ["2026-05-08", "Café de Flore", 48.8541, 2.3326, "Paris", "Île-de-France", "FR", ["coffee", "restaurants"], "Hot chocolate in a silver jug."],
  ["2026-05-08", "Musée de l’Orangerie", 48.8638, 2.3227, "Paris", "Île-de-France", "FR", ["travel"], "Sat with the water lilies for an hour."],
  ["2026-05-07", "Picnic on the Canal Saint-Martin", 48.8722, 2.3648, "Paris", "Île-de-France", "FR", ["memories"]],
  ["2026-04-04", "Cherry blossom at Meguro River", 35.6441, 139.6989, "Tokyo", "Tokyo", "JP", ["travel", "memories"], "Lanterns all along the water after dark."],
  ["2026-04-03", "Sushi breakfast at Tsukiji", 35.6654, 139.7707, "Tokyo", "Tokyo", "JP", ["restaurants"], "Queued from six. Worth it."],
  ["2026-04-01", "Fushimi Inari at dawn", 34.9671, 135.7727, "Kyoto", "Kyoto", "JP", ["travel"], "The crowds thin out after the second shrine."],
  ["2026-03-31", "Arashiyama bamboo grove", 35.017, 135.6713, "Kyoto", "Kyoto", "JP", ["nature", "travel"]],
  ["2026-03-30", "The deer of Nara Park", 34.685, 135.843, "Nara", "Nara", "JP", ["memories"], "They bow. One ate the map."],
  ["2025-10-18", "Wine and records at Luca’s", 43.7667, 11.2479, "Florence", "Tuscany", "IT", ["memories", "restaurants"], "One bottle of Chianti became three, and then the drum came out.", "wine"],
  ["2025-10-17", "Piazzale Michelangelo", 43.7629, 11.265, "Florence", "Tuscany", "IT", ["travel"]],
  ["2025-10-14", "Cacio e pepe in Trastevere", 41.8881, 12.4771, "Rome", "Lazio", "IT", ["restaurants"], "No bookings. Arrive hungry."],
  ["2025-10-13", "Sant’Eustachio", 41.8983, 12.4754, "Rome", "Lazio", "IT", ["coffee"], "It comes sweetened unless you say otherwise."],
  ["2025-10-12", "Lost in Cannaregio", 45.4453, 12.3323, "Venice", "Veneto", "IT", ["travel"]],
  ["2025-08-22", "Gorges du Fier", 45.8971, 6.0436, "Lovagny", "Auvergne-Rhône-Alpes", "FR", ["nature"], "Cool and green on the hottest day of the year.", "forestStream"],
  ["2025-08-20", "Swimming in Lake Annecy", 45.8964, 6.1365, "Annecy", "Auvergne-Rhône-Alpes", "FR", ["nature", "memories"]],
  ["2025-08-18", "Lunch at a bouchon", 45.7621, 4.8275, "Lyon", "Auvergne-Rhône-Alpes", "FR", ["restaurants"], "Quenelles, then a very slow walk."],
  ["2025-08-15", "Calanque de Sugiton", 43.2124, 5.4541, "Marseille", "Provence-Alpes-Côte d’Azur", "FR", ["nature"]],
  ["2025-07-07", "The neighbours in Nordnes", 60.3968, 5.3117, "Bergen", "Vestland", "NO", ["memories", "travel"], "These two inspected us every morning from the balcony.", "dogsOnBalcony"],
  ["2025-05-23", "Dandelion meadow", 47.4812, 11.0821, "Garmisch-Partenkirchen", "Bavaria", "DE", ["nature", "memories"], "Missed the train for this light.", "dandelions"],
  ["2025-02-11", "Northern lights", 69.6318, 18.9086, "Tromsø", "Troms", "NO", ["nature", "memories"], "Minus fourteen, and nobody wanted to go in."],
  ["2024-11-21", "Table Mountain", -33.9575, 18.4031, "Cape Town", "Western Cape", "ZA", ["nature", "travel"]],
  ["2024-10-05", "Across the Brooklyn Bridge", 40.7061, -73.9969, "New York City", "New York", "US", ["travel"], "Start on the Brooklyn side for the view."],
  ["2024-10-04", "Katz’s Delicatessen", 40.7223, -73.9874, "New York City", "New York", "US", ["restaurants"], "One sandwich is enough for two."],
  ["2024-09-28", "Fog on the Golden Gate", 37.8078, -122.475, "San Francisco", "California", "US", ["travel"]],
  ["2024-06-12", "Reynisfjara black sand", 63.4044, -19.0445, "Vík", "South", "IS", ["nature", "travel"], "Keep well back from the waves."],
  ["2024-03-09", "Mint tea above the souk", 31.6258, -7.9891, "Marrakesh", "Marrakesh-Safi", "MA", ["travel", "coffee"]],
  ["2023-12-31", "New Year at the Opera House", -33.8568, 151.2153, "Sydney", "New South Wales", "AU", ["memories"], "Claimed our patch of pavement at noon."],
  ["2023-09-17", "Sugarloaf cable car", -22.9486, -43.1566, "Rio de Janeiro", "Rio de Janeiro", "BR", ["travel"]],
  ["2023-02-20", "Amber Fort", 26.9855, 75.8513, "Jaipur", "Rajasthan", "IN", ["travel"]],
  ["2023-01-14", "Our first flat", 51.4613, -0.1156, "London", "England", "GB", []],
];
