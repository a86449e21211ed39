import { act, fireEvent, screen } from "@testing-library/react-native";

import { BUILT_IN_LIST_IDS, BUILT_IN_LISTS } from "@/db/builtInLists";
import { PALETTE } from "@/theme/palette";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { createList, getListNames } from "../../../test/listHelpers";
import { failNextWrite, fillField } from "../../../test/placeSheetQueries";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const { nature } = BUILT_IN_LIST_IDS;

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe("the editor", () => {
  async function enterNewList(name: string) {
    await renderApp({ runtime, initialUrl: "/lists" });
    await pressButton("New list");
    await fillField("List name", name);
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
    expect(getListNames(runtime)).toHaveLength(4);
  });

  test("keeps the name after a failed save and saves it on a retry", async () => {
    await enterNewList("Beaches");
    failNextWrite(runtime);
    await pressButton("Create list");
    expect(screen.getByText("Couldn’t save this list")).toBeOnTheScreen();

    await pressButton("Create list");
    expect(getListNames(runtime)).toContain("Beaches");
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
    await fillField("List name", "Outdoors");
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
    ["First", "Second"].forEach((name) => createList(runtime, name));
    await renderApp({ runtime, initialUrl: "/lists" });
    await pressButton("New list");
    expect(screen).toHavePathname("/paywall");

    await pressButton("Buy yearly");
    expect(screen).toHavePathname("/list-editor");
  });

  describe("when the free limit is reached while it is open", () => {
    beforeEach(async () => {
      await enterNewList("Beaches");
      act(() => ["First", "Second"].forEach((name) => createList(runtime, name)));
      await pressButton("Create list");
    });

    test("saves the typed name after a purchase", async () => {
      await pressButton("Buy yearly");

      expect(screen.getByRole("button", { name: "Beaches, 0 places" })).toBeOnTheScreen();
    });

    test("keeps the typed name unsaved without a purchase", async () => {
      await pressButton("Close");

      expect(screen.getByLabelText("List name")).toHaveDisplayValue("Beaches");
      expect(getListNames(runtime)).not.toContain("Beaches");
    });
  });
});

describe("New list in the New Place sheet", () => {
  async function startNewList() {
    await renderApp({ runtime, initialUrl: "/place/new?latitude=48.85&longitude=2.35" });
    await fillField("Title", "Café");
    await pressButton("New list");
  }

  async function saveNewList() {
    await fillField("List name", "Coffee");
    await pressButton("Create list");
  }

  test("selects the new list", async () => {
    await startNewList();
    await saveNewList();

    expect(screen.getByRole("checkbox", { name: "Coffee" })).toBeChecked();
  });

  test("keeps the draft through a purchase at the free limit", async () => {
    ["First", "Second"].forEach((name) => createList(runtime, name));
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
