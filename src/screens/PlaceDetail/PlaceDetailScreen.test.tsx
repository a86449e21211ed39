import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { router } from "expo-router";
import { Linking } from "react-native";

import { SNACKBAR_ACTION_TIMEOUT_MS } from "@/components/SnackbarProvider";
import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { PENDING_ADDRESS } from "@/db/createPlaceRepository";
import { createPhotoFromUri } from "@/features/photos/createPhotoFromUri";

import { createTestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, PARIS_ADDRESS } from "../../../test/factories";
import { getPlaceMarkers } from "../../../test/mapQueries";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openPlace(fields = {}) {
  const place = runtime.journal.places.create(buildPlaceFields(fields));
  await renderApp({ runtime });
  act(() => router.push(`/place/${place.id}`));
  await advanceTimers(0);
  return place;
}

async function openPlaceWithPhoto(source = {}) {
  runtime.services.files.externalFiles.set("file:///photo.jpg", new Uint8Array([1]));
  const photo = await createPhotoFromUri(runtime, { uri: "file:///photo.jpg", ...source });
  runtime.journal.photos.write([photo]);
  return { photo, place: await openPlace({ photoId: photo.id }) };
}

async function deleteOpenPlace() {
  await pressButton("More");
  await pressButton("Delete place");
  // The menu has closed, so this is the confirmation's button.
  await pressButton("Delete place");
}

describe("content", () => {
  test.each([
    "Café",
    "Paris, France · 14 September 2026",
    "Restaurants",
    "Ask for the corner table.",
    PARIS_ADDRESS.address,
    "48.85660",
    "2.35220",
  ])("shows %s", async (text) => {
    await openPlace({
      notes: "Ask for the corner table.",
      listIds: [BUILT_IN_LIST_IDS.restaurants],
    });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("copies the latitude and confirms it", async () => {
    const setString = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
    await openPlace();
    await pressButton("Copy latitude");
    expect(setString).toHaveBeenCalledWith("48.85660");
    expect(screen.getByText("Latitude copied")).toBeOnTheScreen();
  });

  test("falls back to the thumbnail when the original fails to load", async () => {
    const { photo } = await openPlaceWithPhoto({ libraryAssetId: "deleted-asset" });
    fireEvent(screen.getByTestId("place-photo"), "error", { nativeEvent: { error: "missing" } });
    expect(screen.getByTestId("place-photo").props.source).toEqual([
      { uri: runtime.services.files.getUri(photo.thumbnailPath) },
    ]);
  });
});

describe("address lookup", () => {
  test("says that a pending address waits for the network", async () => {
    runtime.services.network.setOnline(false);
    await openPlace(PENDING_ADDRESS);
    expect(screen.getByText(/will fill in when you’re back online/)).toBeOnTheScreen();
  });

  test("retries a failed lookup", async () => {
    await openPlace({ ...PENDING_ADDRESS, geocodeState: "failed" });
    await pressButton("Retry");
    expect(await screen.findByText(PARIS_ADDRESS.address)).toBeOnTheScreen();
  });
});

describe("street view", () => {
  const panorama = { getImageSource: (heading) => ({ uri: `https://example.org/${heading}` }) };

  test.each([
    ["there is none", async () => null],
    ["the lookup fails", () => Promise.reject(new Error("timeout"))],
  ])("says so when %s", async (_name, findPanorama) => {
    runtime.services.streetView.findPanorama = findPanorama;
    await openPlace();
    expect(screen.getByText("No street view here")).toBeOnTheScreen();
  });

  test("says there is none while offline", async () => {
    runtime.services.streetView.findPanorama = async () => panorama;
    runtime.services.network.setOnline(false);
    await openPlace();
    expect(screen.getByText("No street view here")).toBeOnTheScreen();
  });

  test("turns the image to the left", async () => {
    runtime.services.streetView.findPanorama = async () => panorama;
    await openPlace();
    await pressButton("Look around");
    await pressButton("Turn left");
    expect(screen.getByTestId("street-image").props.source).toEqual([
      { uri: "https://example.org/315" },
    ]);
  });

  test("opens the panorama in Google Maps", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    runtime.services.streetView.findPanorama = async () => panorama;
    await openPlace();
    await pressButton("Look around");
    await pressButton("Open in Google Maps");
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining("viewpoint=48.85660,2.35220"));
  });
});

describe("deletion", () => {
  test("removes the pin after confirmation", async () => {
    await openPlace();
    await deleteOpenPlace();
    expect(getPlaceMarkers()).toHaveLength(0);
  });

  test("brings the place and its photo back on Undo", async () => {
    const { place, photo } = await openPlaceWithPhoto();
    await deleteOpenPlace();
    await pressButton("Undo");
    await advanceTimers(SNACKBAR_ACTION_TIMEOUT_MS);
    expect(runtime.journal.places.findById(place.id)).toEqual({
      ...place,
      updatedAt: expect.any(String),
    });
    expect(runtime.services.files.exists(photo.thumbnailPath)).toBe(true);
  });

  test("removes the photo's files when Undo expires", async () => {
    const { photo } = await openPlaceWithPhoto();
    await deleteOpenPlace();
    await advanceTimers(SNACKBAR_ACTION_TIMEOUT_MS);
    expect(runtime.services.files.exists(photo.thumbnailPath)).toBe(false);
  });

  test("stays on the place and reports a failed deletion", async () => {
    const place = await openPlace();
    jest.spyOn(runtime.journal.places, "remove").mockImplementation(() => {
      throw new Error("database or disk is full");
    });
    await deleteOpenPlace();
    expect(screen.getByText("That didn’t save")).toBeOnTheScreen();
    expect(screen).toHavePathname(`/place/${place.id}`);
  });
});

describe("not found", () => {
  test("appears when the open place is deleted elsewhere", async () => {
    const place = await openPlace();
    act(() => void runtime.journal.places.remove(place.id));
    expect(screen.getByText("This place isn’t here")).toBeOnTheScreen();
  });

  test("appears for a link to an unknown id", async () => {
    await renderApp({ runtime, initialUrl: "/place/unknown" });
    expect(screen.getByText("This place isn’t here")).toBeOnTheScreen();
  });
});
