import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import type { Place } from "@/db/records";
import { releasePhoto } from "@/features/photos/releasePhoto";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, TOKYO, TOKYO_ADDRESS } from "../../../test/factories";
import { getPlaceMarkers, pressMap, pressMarker } from "../../../test/mapQueries";
import {
  dropPin,
  failNextWrite,
  fillField,
  relaunchApp,
  savePlace,
} from "../../../test/placeSheetQueries";
import { readLivePlaces } from "../../../test/readLivePlaces";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.services.photoLibrary.setAssets([{ location: TOKYO, exifTime: "2023:12:30 23:04:00" }]);
  runtime.services.photoLibrary.configure({ pickedAssetId: "asset-1" });
});

const getTitleField = () => screen.getByLabelText("Title");
const listThumbnails = () => runtime.services.files.listFiles(THUMBNAIL_DIRECTORY);
const swipeSheetDown = () => fireEvent(screen.UNSAFE_getByType(BottomSheet), "close");

function readSavedThumbnailPath() {
  const [place] = readLivePlaces(runtime);
  return runtime.journal.photos.findById(place!.photoId!)?.thumbnailPath;
}

describe("a new place", () => {
  beforeEach(async () => {
    await renderApp({ runtime });
    await dropPin();
  });

  describe("closing", () => {
    it("does not ask when nothing changed", async () => {
      await pressButton("Close");

      expect(screen).toHavePathname("/");
    });

    it.each([
      ["the close button", () => pressButton("Close")],
      ["a swipe", swipeSheetDown],
    ])("asks before %s discards text", async (_gesture, closeSheet) => {
      await fillField("Title", "Café");

      await closeSheet();
      await pressButton("Keep editing");

      expect(getTitleField()).toHaveDisplayValue("Café");
    });

    it("forgets a discarded draft", async () => {
      await fillField("Title", "Café");

      await pressButton("Close");
      await pressButton("Discard place");
      await relaunchApp(runtime);

      expect(screen).toHavePathname("/");
    });
  });

  describe("after the app is killed", () => {
    it("reopens with its text, position and lists", async () => {
      await fillField("Title", "Ramen");
      await fillField("Notes", "Queue early");
      fireEvent.press(screen.getByRole("checkbox", { name: "Travel" }));
      await pressMap(TOKYO, screen.getByTestId("small-map"));

      runtime = await relaunchApp(runtime);
      await pressButton("Save place");

      expect(readLivePlaces(runtime)).toMatchObject([
        { title: "Ramen", notes: "Queue early", listIds: [expect.any(String)], ...TOKYO },
      ]);
    });

    it("reopens only once the screen that a link opened is closed", async () => {
      await fillField("Title", "Ramen");

      await relaunchApp(runtime, "/about");
      expect(screen).toHavePathname("/about");
      await pressButton("Back");

      expect(getTitleField()).toHaveDisplayValue("Ramen");
    });

    it("keeps its photo", async () => {
      await pressButton("Add photo");

      runtime = await relaunchApp(runtime);
      await savePlace("Café");

      expect(listThumbnails()).toEqual([readSavedThumbnailPath()]);
    });

    it("stays closed when nothing was entered", async () => {
      await relaunchApp(runtime);

      expect(screen).toHavePathname("/");
    });

    it("stays closed when it was saved", async () => {
      await savePlace("Café");

      await relaunchApp(runtime);

      expect(screen).toHavePathname("/");
    });
  });

  describe("Undo", () => {
    it("removes the place and reopens the filled sheet", async () => {
      await savePlace("Café");

      await pressButton("Undo");

      expect(readLivePlaces(runtime)).toEqual([]);
      expect(getTitleField()).toHaveDisplayValue("Café");
    });

    it("keeps the photo for the next save", async () => {
      await pressButton("Add photo");
      await savePlace("Café");

      await pressButton("Undo");
      await pressButton("Save place");

      expect(listThumbnails()).toEqual([readSavedThumbnailPath()]);
    });

    it("deletes the photo's files when the reopened sheet is discarded", async () => {
      await pressButton("Add photo");
      await savePlace("Café");

      await pressButton("Undo");
      await pressButton("Close");
      await pressButton("Discard place");

      expect(listThumbnails()).toEqual([]);
    });

    it("leaves the deleted place's detail screen", async () => {
      await savePlace("Café");
      await pressMarker(getPlaceMarkers()[0]!);

      await pressButton("Undo");
      await pressButton("Save place");

      expect(screen).toHavePathname("/");
    });

    it("is withdrawn when the next sheet opens", async () => {
      await savePlace("Café");

      await dropPin(TOKYO);

      expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    });

    it("reports a failed write and keeps the place", async () => {
      await savePlace("Café");
      failNextWrite(runtime);

      await pressButton("Undo");

      expect(screen.getByText("Couldn’t undo that")).toBeOnTheScreen();
      expect(readLivePlaces(runtime)).toHaveLength(1);
    });
  });

  it("takes the picked photo's date and location only when asked", async () => {
    await pressButton("Add photo");
    expect(screen.getByText("48.85660, 2.35220")).toBeOnTheScreen();

    await pressButton("Use photo’s date, 30 December 2023");
    await pressButton("Use photo’s location");
    await savePlace("Ramen");

    expect(readLivePlaces(runtime)).toMatchObject([{ visitedAt: "2023-12-30", ...TOKYO }]);
  });

  it("offers the picked photo's date and location again after Undo", async () => {
    await pressButton("Add photo");
    await savePlace("Ramen");

    await pressButton("Undo");

    expect(screen.getAllByRole("button", { name: /^Use photo’s/ })).toHaveLength(2);
  });
});

describe("Android's back button", () => {
  let addListener: jest.SpyInstance;

  beforeEach(async () => {
    await renderApp({ runtime });
    jest.replaceProperty(Platform, "OS", "android");
    addListener = jest.spyOn(BackHandler, "addEventListener");
    await dropPin();
  });

  afterEach(() => jest.restoreAllMocks());

  const pressBack = () => act(() => void addListener.mock.lastCall[1]());

  it("asks before it discards text", async () => {
    await fillField("Title", "Café");

    pressBack();

    expect(screen.getByText("Discard this place?")).toBeOnTheScreen();
  });

  it("returns from the expanded map to the sheet", async () => {
    await pressButton("Expand map");

    pressBack();

    expect(getTitleField()).toBeOnTheScreen();
  });
});

describe("an edited place", () => {
  let place: Place;

  beforeEach(async () => {
    place = runtime.journal.places.create(buildPlaceFields());
    await renderApp({ runtime, initialUrl: `/place/${place.id}/edit` });
  });

  const readPlace = () => runtime.journal.places.findById(place.id);

  async function saveWithPhotoAndReopen() {
    await pressButton("Add photo");
    await pressButton("Save place");
    screen.unmount();
    await renderApp({ runtime, initialUrl: `/place/${place.id}/edit` });
  }

  it("shows its stored address without a request", () => {
    expect(screen.getByText(place.address!)).toBeOnTheScreen();
    expect(runtime.services.geocodingApi.requests).toEqual([]);
  });

  it("is not written when nothing changed", async () => {
    await pressButton("Save place");

    expect(readPlace()).toEqual(place);
  });

  it("keeps the fields that sync changed meanwhile", async () => {
    act(() => void runtime.journal.places.update(place.id, { notes: "From the tablet", ...TOKYO }));

    await savePlace("Bistro");

    expect(readPlace()).toMatchObject({ title: "Bistro", notes: "From the tablet", ...TOKYO });
  });

  it("stores the address of a new position", async () => {
    await pressMap(TOKYO, screen.getByTestId("small-map"));

    await pressButton("Save place");

    expect(readPlace()).toMatchObject({ ...TOKYO, ...TOKYO_ADDRESS });
  });

  it("reopens with its changes after the app is killed", async () => {
    await fillField("Title", "Bistro");

    runtime = await relaunchApp(runtime);
    await pressButton("Save place");

    expect(readLivePlaces(runtime)).toMatchObject([{ id: place.id, title: "Bistro" }]);
  });

  it("is revived only after a question when it was deleted meanwhile", async () => {
    act(() => void runtime.journal.places.remove(place.id));

    await savePlace("Bistro");
    expect(readLivePlaces(runtime)).toEqual([]);
    await pressButton("Bring it back");

    expect(readLivePlaces(runtime)).toMatchObject([{ id: place.id, title: "Bistro" }]);
  });

  it("is revived without the photo that its deletion released", async () => {
    await saveWithPhotoAndReopen();
    act(() => releasePhoto(runtime, runtime.journal.places.remove(place.id).photoId));

    await savePlace("Bistro");
    await pressButton("Bring it back");

    expect(readPlace()).toMatchObject({ deletedAt: null, photoId: null });
  });

  it("keeps only the new file when its photo is replaced", async () => {
    await saveWithPhotoAndReopen();
    const previousPath = readSavedThumbnailPath();

    await pressButton("Replace photo");
    await pressButton("Save place");

    expect(listThumbnails()).toEqual([readSavedThumbnailPath()]);
    expect(listThumbnails()).not.toContain(previousPath);
  });

  it("loses its photo when the removal is saved", async () => {
    await saveWithPhotoAndReopen();

    await pressButton("Remove photo");
    await pressButton("Save place");

    expect(readPlace()?.photoId).toBeNull();
    expect(listThumbnails()).toEqual([]);
  });

  it("keeps its photo when the removal is discarded", async () => {
    await saveWithPhotoAndReopen();

    await pressButton("Remove photo");
    await pressButton("Close");
    await pressButton("Discard changes");

    expect(listThumbnails()).toEqual([readSavedThumbnailPath()]);
  });
});

it("explains a link to edit an unknown place", async () => {
  await renderApp({ runtime, initialUrl: "/place/unknown/edit" });

  expect(screen.getByText("This place isn’t here")).toBeOnTheScreen();
});
