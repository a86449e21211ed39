import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { PinShape } from "@/features/map/PinShape";
import { getWorldSize } from "@/lib/mercator";

import { createTestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, createPlaces, PARIS, TOKYO } from "../../../test/factories";
import { recordMarkerRender, recordPolygonRender } from "../../../test/fakes/FakeMap";
import { grantPremium } from "../../../test/grantPremium";
import {
  getCamera,
  getClusterMarkers,
  getCountryFill,
  getCountryPolygons,
  getFilledCountryCodes,
  getMainMap,
  getPlaceMarkers,
  longPressMap,
  moveCamera,
  pressMarker,
} from "../../../test/mapQueries";
import { advanceTimers, renderApp } from "../../../test/renderApp";

const { memories, nature, travel } = BUILT_IN_LIST_IDS;
const EMPTY_HINT = "Long-press the map or import photos to add your first place.";
const OFFLINE_MESSAGE = "Offline — map tiles may be missing.";
const FIJI = [
  { latitude: -16.8, longitude: 179.98, countryCode: "FJ" },
  { latitude: -16.82, longitude: -179.9, countryCode: "FJ" },
];

async function renderMap(placeFields = [], initialUrl = "/") {
  const runtime = await createTestRuntime();
  const places = runtime.journal.transact(() =>
    placeFields.map((fields) => runtime.journal.places.create(buildPlaceFields(fields))),
  );
  await renderApp({ runtime, initialUrl });
  await advanceTimers(1000);
  return { ...runtime, places };
}

/** Returns the fields of `count` places in rows of 100 to the south-east of Paris. */
function buildGrid(count, step = 0.01) {
  return Array.from({ length: count }, (_, index) => ({
    latitude: PARIS.latitude - Math.floor(index / 100) * step,
    longitude: PARIS.longitude + (index % 100) * step,
  }));
}

function getPinTitles() {
  return getPlaceMarkers().map(({ props }) => props.accessibilityLabel);
}

function getPinColor() {
  return within(getPlaceMarkers()[0]).UNSAFE_getByType(PinShape).props.color;
}

function getDraftMarker() {
  return screen.queryByTestId("draft-marker", { includeHiddenElements: true });
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}

describe("pins", () => {
  it("opens a place from the pin that carries its title", async () => {
    const { places } = await renderMap([{ title: "Café" }]);

    await press("button", "Café");

    expect(screen).toHavePathname(`/place/${places[0].id}`);
  });

  it.each([
    ["its first list's colour", [nature, memories], "#2C8A57"],
    ["the next list's colour when the first is unknown", ["unknown", travel], "#2470CC"],
    ["grey without a list", [], "#858079"],
  ])("draws a pin in %s", async (_name, listIds, expectedColor) => {
    await renderMap([{ listIds }]);

    expect(getPinColor()).toBe(expectedColor);
  });

  it("recolours a pin with its list", async () => {
    const { journal } = await renderMap([{ listIds: [nature] }]);

    act(() => void journal.lists.update(nature, { color: "#D1477F" }));

    expect(getPinColor()).toBe("#D1477F");
  });

  it("stops redrawing a marker once it is drawn", async () => {
    await renderMap([{}]);

    expect(getPlaceMarkers()[0].props.tracksViewChanges).toBe(false);
  });

  it("renders at most one marker and no polygon when one of 5,000 places is renamed", async () => {
    const { journal, places } = await renderMap(buildGrid(5000, 0.05));
    await moveCamera({ center: { latitude: 50.6, longitude: 0.6 }, zoom: 8 });
    await advanceTimers(1000);
    expect(getPlaceMarkers().length).toBeGreaterThan(20);
    expect(getFilledCountryCodes()).toEqual(["FR"]);
    recordMarkerRender.mockClear();
    recordPolygonRender.mockClear();

    act(() => void journal.places.update(places[0].id, { title: "Renamed" }));
    await advanceTimers(1000);

    expect(getPinTitles()).toContain("Renamed");
    expect(recordMarkerRender).toHaveBeenCalledTimes(1);
    expect(recordPolygonRender).not.toHaveBeenCalled();
  });
});

describe("clusters", () => {
  it("zooms to a cluster's members", async () => {
    await renderMap(buildGrid(300));

    await press("button", "300 places here");

    expect(getCamera().center.longitude).toBeCloseTo(PARIS.longitude + 0.495);
    expect(getClusterMarkers().length).toBeGreaterThan(1);
  });

  it("lists 30 places that share a coordinate", async () => {
    const { journal } = await renderMap();
    const places = await act(async () => createPlaces(journal, 30));

    await press("button", "30 places here");

    const listedIds = screen.getByTestId("places-here").props.data.map(({ id }) => id);
    expect(listedIds).toEqual(places.map(({ id }) => id));
  });

  it("opens a place from that list, and shows the list again on return", async () => {
    const { places } = await renderMap([{ title: "Breakfast" }, { title: "Dinner" }]);
    await pressMarker(getClusterMarkers()[0]);

    await press("button", /Dinner/);
    expect(screen).toHavePathname(`/place/${places[1].id}`);
    act(() => router.back());

    expect(screen.getByRole("button", { name: /Breakfast/ })).toBeOnTheScreen();
  });
});

describe("country fills", () => {
  it.each([
    ["Paris, Oslo and Pristina", ["FR", "NO", "XK"]],
    ["Paris, Vaduz and Malé", ["FR", "LI", "MV"]],
  ])("fills the countries of %s", async (_name, countryCodes) => {
    await renderMap(countryCodes.map((countryCode) => ({ countryCode })));

    expect(getFilledCountryCodes()).toEqual(countryCodes);
  });

  it("does not fill French Guiana for a place in Paris", async () => {
    await renderMap([{}]);

    const coordinates = getCountryPolygons("FR").flatMap(({ props }) => props.coordinates);
    expect(Math.min(...coordinates.map(({ longitude }) => longitude))).toBeGreaterThan(-10);
  });

  it("deepens a fill as its count rises", async () => {
    const { journal } = await renderMap([{}]);

    act(() => void createPlaces(journal, 4));

    expect(getCountryFill("FR")).toBe("rgba(232, 144, 44, 0.5)");
  });

  it("keeps the fills in one order, whichever place comes first", async () => {
    await renderMap([{ countryCode: "LI" }, { countryCode: "AD" }]);

    const fills = within(getMainMap()).getAllByTestId(/^country-fill-/);
    expect(fills.map(({ props }) => props.testID)).toEqual(["country-fill-AD", "country-fill-LI"]);
  });

  it("hides the fills above zoom 8", async () => {
    await renderMap([{}]);

    await moveCamera({ center: PARIS, zoom: 8.1 });

    expect(getFilledCountryCodes()).toEqual([]);
  });
});

describe("the antimeridian", () => {
  it("shows places on both sides together in a large journal", async () => {
    await renderMap([...FIJI, ...buildGrid(300)]);

    await moveCamera({ center: { latitude: -16.81, longitude: 180 }, zoom: 10 });

    expect(getPlaceMarkers()).toHaveLength(2);
  });

  it("fits them within 1° when their list is shown on the map", async () => {
    const places = FIJI.map((fields) => ({ ...fields, listIds: [travel] }));
    await renderMap([...places, { title: "Café" }], `/lists/${travel}`);

    await press("button", "Show on map");

    expect(screen).toHavePathname("/");
    expect(getPlaceMarkers()).toHaveLength(2);
    const { width } = Dimensions.get("window");
    expect((width / getWorldSize(getCamera().zoom)) * 360).toBeLessThan(1);
  });

  it("draws no band across the world", async () => {
    await renderMap(FIJI);

    const spans = getCountryPolygons("FJ").map(({ props }) => {
      const longitudes = props.coordinates.map(({ longitude }) => longitude);
      return Math.max(...longitudes) - Math.min(...longitudes);
    });
    expect(spans.length).toBeGreaterThan(1);
    expect(Math.max(...spans)).toBeLessThan(5);
  });
});

describe("the filter", () => {
  it("applies to pins and fills", async () => {
    await renderMap([
      { title: "Café" },
      { title: "Garden", ...TOKYO, countryCode: "JP", listIds: [memories, nature] },
    ]);

    await press("radio", "Nature");

    expect(getPinTitles()).toEqual(["Garden"]);
    expect(getFilledCountryCodes()).toEqual(["JP"]);
  });

  it("says when the chosen list is empty", async () => {
    await renderMap([{}]);

    await press("radio", "Travel");

    expect(screen.getByText(/Nothing in Travel yet/)).toBeOnTheScreen();
  });
});

describe("a new place", () => {
  it("opens the sheet with a pin at the long press", async () => {
    await renderMap();

    await longPressMap(PARIS);
    await advanceTimers(1000);

    expect(screen).toHavePathname("/place/new");
    expect(getDraftMarker().props.coordinate).toEqual(PARIS);
  });

  it("keeps the pin in the strip above the sheet", async () => {
    await renderMap();

    await longPressMap(PARIS);
    await advanceTimers(500);
    await advanceTimers(500);

    const stripHeight = Dimensions.get("window").height - getMainMap().props.mapPadding.bottom;
    expect(getCamera().center).toEqual(PARIS);
    expect(stripHeight).toBe(88);
  });

  it("lets a screen reader add a place at the centre", async () => {
    await renderMap();
    await moveCamera({ center: TOKYO });
    const action = screen.getByRole("button", { name: "Add a place at the centre of the map" });

    await act(async () => action.props.onAccessibilityAction());
    await advanceTimers(1000);

    expect(getDraftMarker().props.coordinate).toEqual(TOKYO);
  });

  it("opens the photo import from the floating button", async () => {
    await renderMap();

    await press("button", "Import photos");

    expect(screen).toHavePathname("/import");
  });
});

describe("the screen", () => {
  it("shows the hint until the first place is added", async () => {
    const { journal } = await renderMap();
    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();

    act(() => void createPlaces(journal, 1));

    expect(screen.queryByText(EMPTY_HINT)).toBeNull();
  });

  it("shows the banner, pins and fills while offline", async () => {
    const { services } = await renderMap([{ title: "Café" }]);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();

    act(() => services.network.setOnline(false));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect([getPinTitles(), getFilledCountryCodes()]).toEqual([["Café"], ["FR"]]);
  });

  it("restores the camera after a restart", async () => {
    const { services } = await renderMap();
    await moveCamera({ center: TOKYO, zoom: 11 });
    screen.unmount();

    await renderApp({ runtime: await createTestRuntime(services) });

    expect(getCamera()).toMatchObject({ center: TOKYO, zoom: 11 });
  });

  it.each([
    ["a premium style with Premium", true, "hybrid"],
    ["Paper in its place without Premium", false, "standard"],
  ])("shows %s", async (_name, isPremium, expectedMapType) => {
    const runtime = await createTestRuntime();
    if (isPremium) await grantPremium(runtime);
    await runtime.stores.settings.update({ mapStyle: "satellite" });

    await renderApp({ runtime });

    expect(getMainMap().props.mapType).toBe(expectedMapType);
  });
});
