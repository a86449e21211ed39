import "../../../test/mockListLayout";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { GEOCODING_STALL_TIMEOUT_MS } from "@/features/photos/import/waitForCities";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { createPlaces } from "../../../test/factories";
import { createPhotoPlace, fillLibrary } from "../../../test/photoHelpers";
import { readLivePlaces } from "../../../test/readLivePlaces";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";

const SELECT_ALL = "Select all, September 2026";

let runtime: TestRuntime;
let library: TestRuntime["services"]["photoLibrary"];

beforeEach(async () => {
  runtime = await createTestRuntime();
  library = runtime.services.photoLibrary;
  fillLibrary(runtime, 3);
});

async function openImport() {
  await renderApp({ runtime, initialUrl: "/import" });
}

async function importAllPhotos() {
  await openImport();
  await pressButton(SELECT_ALL);
  await pressButton(/^Import \d/);
}

function findCells() {
  return screen.findAllByRole("checkbox");
}

describe("permission", () => {
  test("explains before it asks", async () => {
    library.configure({ permission: "undetermined" });
    await openImport();
    expect(library.getState().permission).toBe("undetermined");

    await pressButton("Continue");

    expect(await findCells()).toHaveLength(3);
  });

  test("opens Settings when denied", async () => {
    library.configure({ permission: "denied" });
    const openSettings = jest.spyOn(library, "openSettings");
    await openImport();

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });

  test("checks again on return to the app", async () => {
    library.configure({ permission: "denied" });
    await openImport();

    library.configure({ permission: "granted" });
    await act(async () => runtime.services.lifecycle.enterForeground());

    expect(await findCells()).toHaveLength(3);
  });

  test("shows 4 photos after limited access to 2 is extended", async () => {
    fillLibrary(runtime, 4);
    library.configure({ permission: "limited", sharedAssetCount: 2 });
    await openImport();
    expect(await findCells()).toHaveLength(2);

    await pressButton("Select more");

    expect(await findCells()).toHaveLength(4);
  });
});

describe("the grid", () => {
  test("has a state for an empty library", async () => {
    fillLibrary(runtime, 0);
    await openImport();

    expect(screen.getByText("No photos yet")).toBeOnTheScreen();
  });

  test("recovers from a failed listing on Retry", async () => {
    library.configure({ listingFault: "error" });
    await openImport();

    library.configure({ listingFault: undefined });
    await pressButton("Retry");

    expect(await findCells()).toHaveLength(3);
  });

  test("appears before any location is read", async () => {
    library.readLocation = () => new Promise(() => {});
    await openImport();

    expect(await findCells()).toHaveLength(3);
  });

  test("reads fewer than 100 locations for the first screen of 50,000 photos", async () => {
    fillLibrary(runtime, 50_000);
    const readLocation = jest.spyOn(library, "readLocation");
    await openImport();

    await advanceTimers(10_000);

    expect(readLocation.mock.calls.length).toBeGreaterThanOrEqual(18);
    expect(readLocation.mock.calls.length).toBeLessThan(100);
  });

  test("deselects a whole month", async () => {
    await openImport();
    await pressButton(SELECT_ALL);

    await pressButton("Deselect all, September 2026");

    expect(screen.getByRole("button", { name: "Select photos" })).toBeDisabled();
  });
});

describe("the free limit", () => {
  beforeEach(() => void createPlaces(runtime.journal, 48));

  test("shows how many free places are used", async () => {
    await openImport();

    expect(screen.getByText("48 of 50 free places used")).toBeOnTheScreen();
  });

  test("keeps the photos that fit when the paywall is closed", async () => {
    await openImport();
    await pressButton(SELECT_ALL);
    await screen.findByText("Room for every place");

    await pressButton("Close");

    expect(await screen.findByRole("button", { name: "Import 2 photos" })).toBeOnTheScreen();
  });

  test("keeps the whole selection after a purchase", async () => {
    await openImport();
    await pressButton(SELECT_ALL);

    await pressButton("Buy yearly");

    expect(await screen.findByRole("button", { name: "Import 3 photos" })).toBeOnTheScreen();
  });
});

describe("the import", () => {
  test("adds the places to the chosen list", async () => {
    await openImport();
    await pressButton(SELECT_ALL);

    fireEvent.press(screen.getByRole("radio", { name: "Travel" }));
    await pressButton("Import 3 photos");

    await screen.findByText("3 places added");
    expect(readLivePlaces(runtime)[0]?.listIds).toEqual([BUILT_IN_LIST_IDS.travel]);
  });

  test("withdraws the offer to undo an earlier deletion", async () => {
    const { place } = await createPhotoPlace(runtime);
    await renderApp({ runtime, initialUrl: `/place/${place.id}` });
    await pressButton("More");
    await pressButton("Delete place");
    await pressButton("Delete place");
    await act(async () => router.navigate("/import"));
    await pressButton(SELECT_ALL);
    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();

    await pressButton(/^Import \d/);

    await screen.findByText(/places? added/);
    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  test("imports a failed photo on retry", async () => {
    library.setAssets([{}, { fault: "error" }, {}]);
    await importAllPhotos();
    await screen.findByText("1 couldn’t be imported");

    act(() => void fillLibrary(runtime, 3));
    await pressButton("Try 1 photo again");

    expect(await screen.findByText("3 places added")).toBeOnTheScreen();
  });

  test.each([
    ["Cancel", () => pressButton("Cancel")],
    ["going back", () => act(async () => router.back())],
  ])("shows its progress and stops on %s", async (_name, cancelImport) => {
    library.setAssets([{}, { fault: "hang" }, {}]);
    await importAllPhotos();
    expect(screen.getByText("1 of 3")).toBeOnTheScreen();

    await cancelImport();

    expect(await screen.findByText("2 not imported yet")).toBeOnTheScreen();
  });

  test("says when the phone is full", async () => {
    runtime.services.files.fillDiskAfter(1);

    await importAllPhotos();

    expect(await screen.findByText("Your phone is full")).toBeOnTheScreen();
  });

  test("does not wait long for a geocoder that does not answer", async () => {
    runtime.services.geocodingApi.reverseGeocode = () => new Promise(() => {});
    await importAllPhotos();
    expect(screen.getByText("Finding the cities")).toBeOnTheScreen();

    await advanceTimers(GEOCODING_STALL_TIMEOUT_MS);

    expect(screen.getByText(/City names will fill in/)).toBeOnTheScreen();
  });

  test("titles offline imports on reconnect, except a renamed one", async () => {
    runtime.services.network.setOnline(false);
    await importAllPhotos();
    await screen.findByText("3 places added");
    const [renamedId = ""] = runtime.stores.pins.getState().pins.keys();
    act(() => void runtime.journal.places.update(renamedId, { title: "Picnic" }));

    act(() => runtime.services.network.setOnline(true));
    await advanceTimers(0);

    const titles = readLivePlaces(runtime).map(({ title }) => title);
    expect(titles.sort()).toEqual(["Paris", "Paris", "Picnic"]);
  });
});
