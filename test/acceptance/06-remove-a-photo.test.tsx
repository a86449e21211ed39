import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTestRuntime } from "../createTestRuntime";
import { getPlaceMarkers } from "../mapQueries";
import { createPhotoPlace, listPhotoFiles, readPhotos } from "../photoHelpers";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

async function removePhoto() {
  const runtime = await createTestRuntime();
  const { place } = await createPhotoPlace(runtime);
  await renderApp({ runtime });
  act(() => router.navigate(`/place/${place.id}`));

  await pressButton("More");
  await pressButton("Remove photo");
  fireEvent.press(
    within(screen.getByTestId("confirm-dialog")).getByRole("button", { name: "Remove photo" }),
  );
  return runtime;
}

test("the placeholder shows and the pin remains", async () => {
  await removePhoto();

  expect(await screen.findByRole("img", { name: "No photo" })).toBeOnTheScreen();
  expect(getPlaceMarkers()).toHaveLength(1);
});

test("the photo's record and files are deleted", async () => {
  const runtime = await removePhoto();

  expect(readPhotos(runtime)).toEqual([]);
  expect(listPhotoFiles(runtime)).toEqual([]);
});
