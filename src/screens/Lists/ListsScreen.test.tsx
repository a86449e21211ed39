import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { createPhotoFromUri } from "@/features/photos/createPhotoFromUri";
import { REFRESH_INTERVAL_MS } from "@/state/createPlacesQuery";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, createPlaces } from "../../../test/factories";
import { createList, getListNames } from "../../../test/listHelpers";
import { failNextWrite, fillField } from "../../../test/placeSheetQueries";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";

jest.mock("react-native-sortables", () => jest.requireActual("../../../test/fakes/fakeSortables"));

const { nature } = BUILT_IN_LIST_IDS;

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe("the overview", () => {
  test("follows a change to the places", async () => {
    await renderApp({ runtime, initialUrl: "/lists" });

    act(() => void createPlaces(runtime.journal, 2, { listIds: [nature] }));
    await advanceTimers(REFRESH_INTERVAL_MS);

    expect(screen.getByRole("button", { name: "Nature, 2 places" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "All places, 2 places" })).toBeOnTheScreen();
  });

  test("catches up on a change only when it has the focus again", async () => {
    await renderApp({ runtime, initialUrl: "/lists" });
    await act(async () => router.navigate("/settings"));

    act(() => void createPlaces(runtime.journal, 1));
    await advanceTimers(REFRESH_INTERVAL_MS);
    expect(
      screen.getByLabelText("All places, 0 places", { includeHiddenElements: true }),
    ).toBeTruthy();

    await act(async () => router.navigate("/lists"));
    expect(screen.getByRole("button", { name: "All places, 1 place" })).toBeOnTheScreen();
  });
});

test.each([
  ["a list's row", "/lists", "cover-photo"],
  ["a place's row", `/lists/${nature}`, "place-thumbnail"],
])("%s shows the photo's thumbnail", async (_name, initialUrl, testId) => {
  const { files } = runtime.services;
  files.externalFiles.set("file:///sunset.jpg", Uint8Array.of(1));
  const photo = await createPhotoFromUri(runtime, { uri: "file:///sunset.jpg" });
  runtime.journal.photos.write([photo]);
  createPlaces(runtime.journal, 1, { listIds: [nature], photoId: photo.id });
  await renderApp({ runtime, initialUrl });

  const images = screen.getAllByTestId(testId, { includeHiddenElements: true });
  expect(images[0]).toHaveProp("source", [{ uri: files.getUri(photo.thumbnailPath) }]);
});

describe("search", () => {
  beforeEach(async () => {
    runtime.journal.places.create(buildPlaceFields({ title: "Café" }));
    runtime.journal.places.create(buildPlaceFields({ title: "Museum" }));
    await renderApp({ runtime, initialUrl: "/lists" });
  });

  test("shows only the matching places", async () => {
    await fillField("Search your places", "cafe");

    expect(screen.getByRole("button", { name: /^Café, Paris, France/ })).toBeOnTheScreen();
    expect(screen.queryByText("Museum")).toBeNull();
  });

  test("says when nothing matches", async () => {
    await fillField("Search your places", "%");

    expect(screen.getByRole("heading", { name: "No places found" })).toBeOnTheScreen();
  });
});

describe("edit mode", () => {
  async function openMenu(name: string) {
    await renderApp({ runtime, initialUrl: "/lists" });
    await pressButton("Edit");
    await pressButton(`Options for ${name}`);
  }

  test("moves a list without dragging", async () => {
    await openMenu("Travel");
    await pressButton("Move up");

    expect(getListNames(runtime)).toEqual(["Memories", "Travel", "Nature", "Restaurants"]);
  });

  test("the map's chips follow the new order", async () => {
    await openMenu("Nature");
    await pressButton("Move up");
    await act(async () => router.navigate("/"));

    const chips = screen.getAllByRole("radio");
    expect(chips[1]).toHaveAccessibleName("Nature");
    expect(chips[2]).toHaveAccessibleName("Memories");
  });

  test("deleting the map's filter list returns the map to All", async () => {
    runtime.stores.filter.setState({ listId: createList(runtime, "Coffee").id });
    await openMenu("Coffee");
    await pressButton("Delete list");
    await pressButton("Delete list");
    await act(async () => router.navigate("/"));

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  test("reports a failed deletion", async () => {
    createList(runtime, "Coffee");
    await openMenu("Coffee");
    await pressButton("Delete list");
    failNextWrite(runtime);
    await pressButton("Delete list");

    expect(screen.getByText("Couldn’t delete this list")).toBeOnTheScreen();
    expect(getListNames(runtime)).toContain("Coffee");
  });

  test("reports a failed move", async () => {
    await openMenu("Travel");
    failNextWrite(runtime);
    await pressButton("Move down");

    expect(screen.getByText("Couldn’t save the new order")).toBeOnTheScreen();
  });

  test("offers no deletion for a built-in list", async () => {
    await openMenu("Nature");

    expect(screen.getByRole("button", { name: "Rename or recolour" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete list" })).toBeNull();
  });

  test("says how many places a list holds before deleting it", async () => {
    createPlaces(runtime.journal, 3, { listIds: [createList(runtime, "Coffee").id] });
    await openMenu("Coffee");
    await pressButton("Delete list");

    expect(screen.getByText(/holds 3 places\. They will stay/)).toBeOnTheScreen();
  });
});

describe("a list's places", () => {
  test("are grouped by year, latest first", async () => {
    for (const visitedAt of ["2025-07-07", "2026-09-14", "2026-06-19"]) {
      runtime.journal.places.create(buildPlaceFields({ visitedAt, listIds: [nature] }));
    }
    await renderApp({ runtime, initialUrl: `/lists/${nature}` });

    const texts = screen.getAllByText(/^(\d{4}|\d+ \w{3})$/).map(({ props }) => props.children);
    expect(texts).toEqual(["2026", "14 Sep", "19 Jun", "2025", "7 Jul"]);
  });

  test("are shown on the map with the list as its filter", async () => {
    createPlaces(runtime.journal, 1, { listIds: [nature] });
    await renderApp({ runtime, initialUrl: `/lists/${nature}` });
    await pressButton("Show on map");

    expect(screen).toHavePathname("/");
    expect(runtime.stores.filter.getState().listId).toBe(nature);
  });

  test("are still open in the Lists tab after Show on map", async () => {
    createPlaces(runtime.journal, 1, { listIds: [nature] });
    await renderApp({ runtime, initialUrl: `/lists/${nature}` });
    await pressButton("Show on map");
    fireEvent.press(screen.getByRole("tab", { name: "Lists" }));

    expect(screen).toHavePathname(`/lists/${nature}`);
  });

  test("stay in the journal when the list is deleted", async () => {
    const { id } = createList(runtime, "Coffee");
    createPlaces(runtime.journal, 3, { listIds: [id] });
    await renderApp({ runtime, initialUrl: `/lists/${id}` });
    await pressButton("Options for Coffee");
    await pressButton("Delete list");
    await pressButton("Delete list");

    expect(screen.queryByRole("button", { name: /^Coffee/ })).toBeNull();
    expect(screen.getByRole("button", { name: "All places, 3 places" })).toBeOnTheScreen();
  });

  test("are replaced by a not-found state when the list is deleted elsewhere", async () => {
    const { id } = createList(runtime, "Coffee");
    await renderApp({ runtime, initialUrl: `/lists/${id}` });

    act(() => runtime.journal.lists.remove(id));

    expect(screen.getByRole("heading", { name: "This list isn’t here" })).toBeOnTheScreen();
  });
});
