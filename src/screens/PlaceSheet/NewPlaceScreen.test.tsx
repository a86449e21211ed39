import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import { ApiError } from "@/api/ApiError";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { createPlaces, PARIS, PARIS_ADDRESS, TOKYO, TOKYO_ADDRESS } from "../../../test/factories";
import { OPEN_SEA } from "../../../test/fakes/createFakeGeocodingApi";
import { dragMarker, getCamera, moveCamera, pressMap } from "../../../test/mapQueries";
import {
  dropPin,
  failNextWrite,
  fillField,
  pickVisitDate,
  savePlace,
} from "../../../test/placeSheetQueries";
import { readLivePlaces } from "../../../test/readLivePlaces";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openSheet(coordinate = PARIS) {
  await renderApp({ runtime });
  await dropPin(coordinate);
}

const getSmallMap = () => screen.getByTestId("small-map");
const getListChip = (name: string) => screen.getByRole("checkbox", { name });
const getListId = (name: string) =>
  runtime.stores.lists.getState().lists.find((list) => list.name === name)!.id;

describe("position", () => {
  it("opens the small map closer than the main map", async () => {
    await renderApp({ runtime });
    await moveCamera({ zoom: 12 });

    await dropPin();

    expect(getCamera(getSmallMap())).toMatchObject({ center: PARIS, zoom: 14 });
  });

  it.each([
    ["a tap", () => pressMap(TOKYO, getSmallMap())],
    ["a drag", () => dragMarker(screen.getByTestId("small-map-pin"), TOKYO)],
  ])("saves the position and address that %s chose", async (_gesture, movePin) => {
    await openSheet();

    await movePin();
    await savePlace("Ramen");

    expect(readLivePlaces(runtime)).toMatchObject([{ ...TOKYO, ...TOKYO_ADDRESS }]);
  });

  it.each([
    ["Confirm", "35.68120, 139.76710"],
    ["Cancel", "48.85660, 2.35220"],
  ])("after panning the expanded map, %s leaves the pin at %s", async (button, coordinates) => {
    await openSheet();
    await pressButton("Expand map");

    await moveCamera({ center: TOKYO }, screen.getByTestId("picker-map"));
    await pressButton(button);

    expect(screen.getByText(coordinates)).toBeOnTheScreen();
  });

  it.each([
    ["35,6812", "35.68120, 2.35220"],
    ["\u221233.8688", "-33.86880, 2.35220"],
    ["35.6812, 139.7671", "35.68120, 139.76710"],
    ["22.95° S, 43.21° W", "-22.95000, -43.21000"],
  ])("reads %p in the latitude field as %s", async (text, coordinates) => {
    await openSheet();
    await pressButton(/^Edit coordinates/);

    await fillField("Latitude", text);
    await pressButton("Done");

    expect(screen.getByText(coordinates)).toBeOnTheScreen();
  });

  it.each(["90.1", "north", ""])("refuses the latitude %p", async (text) => {
    await openSheet();
    await pressButton(/^Edit coordinates/);

    await fillField("Latitude", text);
    await pressButton("Done");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a latitude from −90 to 90.");
  });

  it("mentions a place within 50 m and still saves", async () => {
    createPlaces(runtime.journal, 1, { title: "Bakery" });
    await openSheet({ ...PARIS, latitude: PARIS.latitude + 0.0002 });
    expect(screen.getByText("“Bakery” is 22 m away")).toBeOnTheScreen();

    await savePlace("Café");

    expect(readLivePlaces(runtime)).toHaveLength(2);
  });

  it.each(["", "?latitude=91&longitude=0", "?latitude=&longitude=", "?latitude=x&longitude=2"])(
    "explains a link with the parameters %p",
    async (query) => {
      await renderApp({ runtime, initialUrl: `/place/new${query}` });

      expect(screen.getByText("That spot isn’t on the map")).toBeOnTheScreen();
    },
  );
});

describe("address line", () => {
  it("lets the user save before the address arrives", async () => {
    runtime.services.geocodingApi.deferNextReply();
    await openSheet();
    expect(screen.getByText("Finding the address…")).toBeOnTheScreen();

    await savePlace("Café");
    await advanceTimers(100);

    expect(readLivePlaces(runtime)).toMatchObject([PARIS_ADDRESS]);
  });

  it("keeps the second position's address when the first reply arrives last", async () => {
    const sendFirstReply = runtime.services.geocodingApi.deferNextReply();
    await openSheet();
    await pressMap(TOKYO, getSmallMap());

    await act(async () => sendFirstReply());

    expect(screen.getByText(TOKYO_ADDRESS.address)).toBeOnTheScreen();
  });

  it("says that it is offline, and fills in after reconnecting", async () => {
    runtime.services.network.setOnline(false);
    await openSheet();
    expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();

    await act(async () => runtime.services.network.setOnline(true));

    expect(screen.getByText(PARIS_ADDRESS.address)).toBeOnTheScreen();
  });

  it("promises the address later when the server fails", async () => {
    runtime.services.geocodingApi.setError(new ApiError("internal_error", "Internal error", 500));

    await openSheet();

    expect(screen.getByText("Address to follow")).toBeOnTheScreen();
  });

  it("names the open sea", async () => {
    await openSheet(OPEN_SEA);

    expect(screen.getByText("Open sea")).toBeOnTheScreen();
  });
});

describe("fields", () => {
  it("saves a place in three gestures, with the city as its title and today's date", async () => {
    await openSheet();

    await pressButton("Use “Paris”");
    await pressButton("Save place");

    expect(readLivePlaces(runtime)).toMatchObject([{ title: "Paris", visitedAt: "2026-10-15" }]);
  });

  it.each([
    ["Title", "   ", "Give this place a title."],
    ["Title", "a".repeat(121), "Shorten the title to 120 characters or fewer."],
    ["Notes", "a".repeat(5_001), "Shorten the notes to 5,000 characters or fewer."],
  ])("refuses an invalid %s (case %#)", async (label, text, message) => {
    await openSheet();
    await fillField("Title", "Café");

    await fillField(label, text);
    await pressButton("Save place");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(readLivePlaces(runtime)).toEqual([]);
  });

  it("saves a title of 120 emoji", async () => {
    await openSheet();

    await savePlace("🍜".repeat(120));

    expect(readLivePlaces(runtime)).toMatchObject([{ title: "🍜".repeat(120) }]);
  });

  it("counts the notes near their limit", async () => {
    await openSheet();

    await fillField("Notes", "a".repeat(4_900));

    expect(screen.getByText("4900/5000")).toBeOnTheScreen();
  });

  it("stores the lists in the order of selection", async () => {
    await openSheet();

    for (const name of ["Travel", "Nature", "Memories", "Nature"]) {
      fireEvent.press(getListChip(name));
    }
    await savePlace("Café");

    expect(readLivePlaces(runtime)[0]?.listIds).toEqual(["Travel", "Memories"].map(getListId));
  });

  it("selects a list made with New list and keeps the draft", async () => {
    await openSheet();
    await fillField("Title", "Café");

    await pressButton("New list");
    await fillField("List name", "Coffee");
    await pressButton("Create list");

    expect(getListChip("Coffee")).toBeChecked();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Café");
  });

  it("offers the previous place's visit date", async () => {
    await openSheet();
    await pickVisitDate("2025-12-03");
    await savePlace("Café");
    await dropPin(TOKYO);

    await pressButton("Use 3 December 2025");
    await savePlace("Ramen");

    const visitDates = readLivePlaces(runtime).map(({ visitedAt }) => visitedAt);
    expect(visitDates).toEqual(["2025-12-03", "2025-12-03"]);
  });
});

describe("with the map filtered by Travel", () => {
  beforeEach(async () => {
    runtime.stores.filter.setState({ listId: getListId("Travel") });
    await openSheet();
  });

  it("preselects Travel and keeps the filter", async () => {
    expect(getListChip("Travel")).toBeChecked();

    await savePlace("Café");

    expect(screen.getByRole("radio", { name: "Travel" })).toBeChecked();
  });

  it("switches to All when the filter would hide the place", async () => {
    fireEvent.press(getListChip("Travel"));

    await savePlace("Café");

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });
});

describe("saving", () => {
  it("creates one place when Save is tapped twice", async () => {
    await openSheet();
    await fillField("Title", "Café");

    fireEvent.press(screen.getByRole("button", { name: "Save place" }));
    await pressButton("Save place");

    expect(readLivePlaces(runtime)).toHaveLength(1);
  });

  it("announces the first place in a new country", async () => {
    createPlaces(runtime.journal, 1);
    await openSheet(TOKYO);

    await savePlace("Ramen");

    expect(screen.getByText("First place in Japan")).toBeOnTheScreen();
    expect(screen.getByText("That makes 2 countries")).toBeOnTheScreen();
  });

  it("only confirms a place in a known country", async () => {
    createPlaces(runtime.journal, 1);
    await openSheet();

    await savePlace("Café");

    expect(screen.getByText("Place saved")).toBeOnTheScreen();
  });

  it("keeps the sheet and its text after a failed write, and saves on the next tap", async () => {
    await openSheet();
    failNextWrite(runtime);

    await savePlace("Café");
    expect(screen.getByText("Couldn’t save this place")).toBeOnTheScreen();
    await pressButton("Save place");

    expect(readLivePlaces(runtime)).toMatchObject([{ title: "Café" }]);
  });
});

describe("when sync reaches the free limit while the sheet is open", () => {
  beforeEach(async () => {
    await openSheet();
    act(() => void createPlaces(runtime.journal, 50, TOKYO));
    await savePlace("Café");
  });

  it("saves the draft after a purchase", async () => {
    await pressButton("Buy yearly");
    await advanceTimers(1_000);

    expect(readLivePlaces(runtime).filter(({ title }) => title === "Café")).toHaveLength(1);
    expect(screen).toHavePathname("/");
  });

  it("returns to the intact draft when the Paywall is closed", async () => {
    await pressButton("Close");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Café");
    expect(readLivePlaces(runtime)).toHaveLength(50);
  });
});
