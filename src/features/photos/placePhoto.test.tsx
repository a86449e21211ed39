import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";

import type { PhotoRef } from "@/db/records";
import { RuntimeContext } from "@/state/useRuntime";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, TOKYO } from "../../../test/factories";
import {
  createPhotoPlace,
  fillLibrary,
  listPhotoFiles,
  readPhotos,
} from "../../../test/photoHelpers";
import { commitPlacePhoto } from "./commitPlacePhoto";
import { createPhotoFromUri } from "./createPhotoFromUri";
import { getPhotoSuggestions } from "./getPhotoSuggestions";
import { PhotoField } from "./PhotoField";
import { releasePhoto } from "./releasePhoto";
import { removePlacePhoto } from "./removePlacePhoto";
import { useOriginalPhoto } from "./useOriginalPhoto";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function Providers({ children }: PropsWithChildren) {
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider colorScheme="light">{children}</ThemeProvider>
    </RuntimeContext>
  );
}

function createUnsavedPhoto() {
  fillLibrary(runtime, 1);
  return createPhotoFromUri(runtime, { uri: "library://asset-1" });
}

describe("PhotoField", () => {
  async function pressFieldButton(name: string, value: PhotoRef | null = null) {
    const onChange = jest.fn();
    render(<PhotoField value={value} onChange={onChange} />, { wrapper: Providers });
    await act(async () => fireEvent.press(screen.getByRole("button", { name })));
    return onChange;
  }

  test("reports the picked photo with its own date and location", async () => {
    runtime.services.photoLibrary.setAssets([{ location: TOKYO, exifTime: "2023:12:30 23:04:00" }]);
    runtime.services.photoLibrary.configure({ pickedAssetId: "asset-1" });

    const [[photo]] = (await pressFieldButton("Add photo")).mock.calls;

    expect(photo.libraryAssetId).toBe("asset-1");
    expect(getPhotoSuggestions(photo)).toEqual({ visitDate: "2023-12-30", coordinate: TOKYO });
  });

  test("changes nothing when the picker is cancelled", async () => {
    expect(await pressFieldButton("Add photo")).not.toHaveBeenCalled();
  });

  test("says when the phone is full", async () => {
    fillLibrary(runtime, 1);
    runtime.services.photoLibrary.configure({ pickedAssetId: "asset-1" });
    runtime.services.files.fillDiskAfter(0);

    await pressFieldButton("Add photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/Your phone is full/);
  });

  test("deletes the files of an unsaved photo that is removed", async () => {
    await pressFieldButton("Remove photo", await createUnsavedPhoto());

    expect(listPhotoFiles(runtime)).toEqual([]);
  });

  test("keeps the files of a saved photo until the removal is saved", async () => {
    const { photo } = await createPhotoPlace(runtime);

    await pressFieldButton("Remove photo", photo);

    expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath]);
  });
});

describe("commitPlacePhoto", () => {
  test("stores the new photo and deletes the one that it replaces", async () => {
    const { place } = await createPhotoPlace(runtime);
    const photo = await createUnsavedPhoto();

    commitPlacePhoto(runtime, { photo, previousPhotoId: place.photoId }, (photoId) =>
      runtime.journal.places.update(place.id, { photoId }),
    );

    expect(readPhotos(runtime)).toEqual([photo]);
    expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath]);
  });

  test("queues a download for a photo that was released while the sheet was open", async () => {
    const { place, photo } = await createPhotoPlace(runtime);
    removePlacePhoto(runtime, place.id);

    commitPlacePhoto(runtime, { photo, previousPhotoId: null }, (photoId) =>
      runtime.journal.places.update(place.id, { photoId }),
    );

    expect(readPhotos(runtime)).toMatchObject([{ thumbnailState: "pendingDownload" }]);
  });

  test("stores no photo when the place cannot be written", async () => {
    const photo = await createUnsavedPhoto();

    expect(() =>
      commitPlacePhoto(runtime, { photo, previousPhotoId: null }, (photoId) =>
        runtime.journal.places.update("unknown-id", { photoId }),
      ),
    ).toThrow("unknown-id");

    expect(readPhotos(runtime)).toEqual([]);
  });
});

test("releasePhoto keeps a photo that another live place uses", async () => {
  const { place, photo } = await createPhotoPlace(runtime);
  runtime.journal.places.create(buildPlaceFields({ photoId: photo.id }));
  runtime.journal.places.remove(place.id);

  releasePhoto(runtime, photo.id);

  expect(readPhotos(runtime)).toEqual([photo]);
});

describe("useOriginalPhoto", () => {
  async function renderOriginal() {
    const { photo } = await createPhotoPlace(runtime);
    return renderHook(() => useOriginalPhoto(photo.id), { wrapper: Providers }).result;
  }

  test("returns the library's original", async () => {
    expect((await renderOriginal()).current.uri).toBe("library://asset-1");
  });

  test("prefers the copied original", async () => {
    await runtime.stores.settings.update({ shouldKeepOriginalsInLibrary: false });

    expect((await renderOriginal()).current.uri).toContain("photos/originals/");
  });

  test("falls back to the thumbnail when the original fails to load", async () => {
    const result = await renderOriginal();

    act(() => result.current.handleError());

    expect(result.current.uri).toContain("photos/thumbnails/");
  });
});
