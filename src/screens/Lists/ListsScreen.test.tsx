import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { BUILT_IN_LIST_IDS, BUILT_IN_LISTS } from "@/db/builtInLists";
import { REFRESH_INTERVAL_MS } from "@/state/createPlacesQuery";
import { PALETTE } from "@/theme/palette";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, createPlaces } from "../../../test/factories";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";

jest.mock("react-native-sortables", () => jest.requireActual("../../../test/fakes/fakeSortables"));

const { nature } = BUILT_IN_LIST_IDS;

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function createList(name: string) {
  return runtime.journal.lists.create({ name, color: PALETTE.ochre });
}

function getListNames() {
  return runtime.journal.lists.findLive().map(({ name }) => name);
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function failNextTransaction() {
  jest.spyOn(runtime.journal.database, "transaction").mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
}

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
    act(() => router.navigate("/settings"));

    act(() => void createPlaces(runtime.journal, 1));
    await advanceTimers(REFRESH_INTERVAL_MS);
    expect(
      screen.getByLabelText("All places, 0 places", { includeHiddenElements: true }),
    ).toBeTruthy();

    act(() => router.navigate("/lists"));
    expect(screen.getByRole("button", { name: "All places, 1 place" })).toBeOnTheScreen();
  });
});

describe("search", () => {
  beforeEach(async () => {
    runtime.journal.places.create(buildPlaceFields({ title: "Café" }));
    runtime.journal.places.create(buildPlaceFields({ title: "Museum" }));
    await renderApp({ runtime, initialUrl: "/lists" });
  });

  test("shows only the matching places", async () => {
    await typeText("Search your places", "cafe");

    expect(screen.getByRole("button", { name: /^Café, Paris, France/ })).toBeOnTheScreen();
    expect(screen.queryByText("Museum")).toBeNull();
  });

  test("says when nothing matches", async () => {
    await typeText("Search your places", "%");

    expect(screen.getByRole("heading", { name: "No places found" })).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  async function enterNewList(name: string) {
    await renderApp({ runtime, initialUrl: "/lists" });
    await pressButton("New list");
    await typeText("List name", name);
  }

  test("creates a list in an unused colour", async () => {
    await enterNewList("Beaches");
    await pressButton("Create list");

    expect(screen.getByRole("button", { name: "Beaches, 0 places" })).toBeOnTheScreen();
    expect(runtime.journal.lists.findLive().at(-1)?.color).toBe(PALETTE.ochre);
  });

  test("refuses a name that is in use", async () => {
    await enterNewList("nature");
    await pressButton("Create list");

    expect(screen.getByText("You already have a list with this name.")).toBeOnTheScreen();
    expect(getListNames()).toHaveLength(4);
  });

  test("keeps the name after a failed save and saves it on a retry", async () => {
    await enterNewList("Beaches");
    failNextTransaction();
    await pressButton("Create list");
    expect(screen.getByText("The list wasn’t saved")).toBeOnTheScreen();

    await pressButton("Create list");
    expect(getListNames()).toContain("Beaches");
  });

  test("asks before discarding a typed name", async () => {
    await enterNewList("Beaches");
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("List name")).toHaveDisplayValue("Beaches");
  });

  test("renames and recolours a built-in list", async () => {
    await renderApp({ runtime, initialUrl: `/lists/${nature}` });
    await pressButton("Options for Nature");
    await pressButton("Rename or recolour");
    await typeText("List name", "Outdoors");
    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Teal" })));
    await pressButton("Save changes");

    expect(screen.getByRole("heading", { name: "Outdoors" })).toBeOnTheScreen();
    expect(runtime.stores.lists.getState().listsById.get(nature)?.color).toBe(PALETTE.teal);
  });

  test("shows a not-found state for an unknown id", async () => {
    await renderApp({ runtime, initialUrl: "/list-editor?id=unknown" });

    expect(screen.getByRole("heading", { name: "This list isn’t here" })).toBeOnTheScreen();
  });

  test("opens after a purchase at the free limit", async () => {
    ["First", "Second"].forEach(createList);
    await renderApp({ runtime, initialUrl: "/lists" });
    await pressButton("New list");
    expect(screen).toHavePathname("/paywall");

    await pressButton("Buy yearly");
    expect(screen).toHavePathname("/list-editor");
  });

  describe("when the free limit is reached while it is open", () => {
    beforeEach(async () => {
      await enterNewList("Beaches");
      act(() => ["First", "Second"].forEach(createList));
      await pressButton("Create list");
    });

    test("saves the typed name after a purchase", async () => {
      await pressButton("Buy yearly");

      expect(screen.getByRole("button", { name: "Beaches, 0 places" })).toBeOnTheScreen();
    });

    test("keeps the typed name unsaved without a purchase", async () => {
      await pressButton("Close");

      expect(screen.getByLabelText("List name")).toHaveDisplayValue("Beaches");
      expect(getListNames()).not.toContain("Beaches");
    });
  });
});

describe("New list in the New Place sheet", () => {
  async function startNewList() {
    await renderApp({ runtime, initialUrl: "/place/new?latitude=48.85&longitude=2.35" });
    await typeText("Title", "Café");
    await pressButton("New list");
  }

  async function saveNewList() {
    await typeText("List name", "Coffee");
    await pressButton("Create list");
  }

  test("selects the new list", async () => {
    await startNewList();
    await saveNewList();

    expect(screen.getByRole("checkbox", { name: "Coffee" })).toBeChecked();
  });

  test("keeps the draft through a purchase at the free limit", async () => {
    ["First", "Second"].forEach(createList);
    await startNewList();
    await pressButton("Buy yearly");
    await saveNewList();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Café");
    expect(screen.getByRole("checkbox", { name: "Coffee" })).toBeChecked();
  });

  test("does not select a list that sync pulled meanwhile", async () => {
    await startNewList();
    const pulledList = { ...BUILT_IN_LISTS[0]!, id: "pulled", name: "Pulled", builtIn: false };
    act(() => runtime.journal.lists.write([pulledList], { isPending: false }));
    await pressButton("Close");

    expect(screen.getByRole("checkbox", { name: "Pulled" })).not.toBeChecked();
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

    expect(getListNames()).toEqual(["Memories", "Travel", "Nature", "Restaurants"]);
  });

  test("reports a failed move", async () => {
    await openMenu("Travel");
    failNextTransaction();
    await pressButton("Move down");

    expect(screen.getByText("The new order wasn’t saved")).toBeOnTheScreen();
  });

  test("offers no deletion for a built-in list", async () => {
    await openMenu("Nature");

    expect(screen.getByRole("button", { name: "Rename or recolour" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete list" })).toBeNull();
  });

  test("says how many places a list holds before deleting it", async () => {
    createPlaces(runtime.journal, 3, { listIds: [createList("Coffee").id] });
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

  test("stay in the journal when the list is deleted", async () => {
    const { id } = createList("Coffee");
    createPlaces(runtime.journal, 3, { listIds: [id] });
    await renderApp({ runtime, initialUrl: `/lists/${id}` });
    await pressButton("Options for Coffee");
    await pressButton("Delete list");
    await pressButton("Delete list");

    expect(screen.queryByRole("button", { name: /^Coffee/ })).toBeNull();
    expect(screen.getByRole("button", { name: "All places, 3 places" })).toBeOnTheScreen();
  });

  test("are replaced by a not-found state when the list is deleted elsewhere", async () => {
    const { id } = createList("Coffee");
    await renderApp({ runtime, initialUrl: `/lists/${id}` });

    act(() => runtime.journal.lists.remove(id));

    expect(screen.getByRole("heading", { name: "This list isn’t here" })).toBeOnTheScreen();
  });
});
