import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { ApiError } from "@/api/ApiError";
import { createSyncController } from "@/features/sync/createSyncController";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, createPlaces } from "../../../test/factories";
import { pressButton } from "../../../test/pressButton";
import { advanceTimers, renderApp } from "../../../test/renderApp";
import { clearFaults, failRequests, interceptReply } from "../../../test/sync/faults";
import { createPlaceWithPhoto } from "../../../test/sync/phones";
import { buildPhotoRecord, buildPlaceRecord } from "../../../test/sync/wireRecords";

const RUN_TIME_MS = 900;

async function pressAndSync(name: string | RegExp) {
  await pressButton(name);
  await advanceTimers(RUN_TIME_MS);
}

async function confirmDialog(name: string) {
  fireEvent.press(getDialog().getByRole("button", { name }));
  await advanceTimers(RUN_TIME_MS);
}

async function openLink(query: string) {
  act(() => router.navigate(`/sign-in?${query}`));
  await advanceTimers(RUN_TIME_MS);
}

async function signIn(runtime: TestRuntime, subject = "ada") {
  await pressButton("Sign in to sync");
  await openLink(`code=${runtime.services.signInBrowser.logIn(subject)}`);
}

async function renderSignedIn() {
  const runtime = await renderApp({ initialUrl: "/sync" });
  await signIn(runtime);
  return runtime;
}

async function runAndSync(write: () => unknown) {
  act(() => void write());
  await advanceTimers(RUN_TIME_MS);
}

function getHeading(name: string) {
  return screen.getByRole("heading", { name });
}

function getDialog() {
  return within(screen.getByTestId("confirm-dialog"));
}

describe("signing in", () => {
  it("goes from Sync off in Settings to Synced with the time", async () => {
    const runtime = await renderApp({ initialUrl: "/settings" });
    await pressButton("Sync off");
    await signIn(runtime);
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Synced" })).toHaveTextContent(/Just now/);
  });

  it("finishes when the link starts the app", async () => {
    const runtime = await createTestRuntime();
    await createSyncController(runtime).beginSignIn();
    const initialUrl = `/sign-in?code=${runtime.services.signInBrowser.logIn("ada")}`;
    await renderApp({ runtime, initialUrl });
    await advanceTimers(RUN_TIME_MS);
    expect(getHeading("Synced")).toBeVisible();
  });

  it("can be cancelled after coming back without the link", async () => {
    await renderApp({ initialUrl: "/sync" });
    await pressButton("Sign in to sync");
    expect(getHeading("Finish in your browser")).toBeVisible();
    await pressButton("Cancel");
    expect(getHeading("Sync off")).toBeVisible();
  });

  it.each([
    ["error=cancelled", "Sign-in cancelled"],
    ["code=expired", "Sign-in didn’t work"],
  ])("explains a link with %s", async (query, expectedText) => {
    await renderApp({ initialUrl: "/sync" });
    await pressButton("Sign in to sync");
    await openLink(query);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    ["Merge and sync", "Synced"],
    ["Don’t merge, sign out", "Sync off"],
  ])("asks about another journal, and %s leads to %s", async (answer, expectedHeading) => {
    const runtime = await createTestRuntime();
    await runtime.stores.sync.update({ journalId: "journal-of-ada" });
    await renderApp({ runtime, initialUrl: "/sync" });
    await signIn(runtime, "ben");
    expect(getHeading("This is a different journal")).toBeVisible();
    await pressAndSync(answer);
    expect(getHeading(expectedHeading)).toBeVisible();
  });
});

describe("while signed in", () => {
  it("shows the progress of a long push", async () => {
    const runtime = await renderSignedIn();
    interceptReply(runtime, "pushRecords", () => new Promise(() => {}), 1);
    await runAndSync(() => createPlaces(runtime.journal, 600));
    expect(screen.getByText("Sending your changes: 500 of 600")).toBeVisible();
  });

  it("counts the changes that wait while offline", async () => {
    const { journal, services } = await renderSignedIn();
    await runAndSync(() => services.network.setOnline(false));
    await runAndSync(() => createPlaces(journal, 3));
    expect(getHeading("3 changes waiting")).toBeVisible();
  });

  it("counts a photo that is not uploaded as a waiting change", async () => {
    const runtime = await renderSignedIn();
    failRequests(runtime, "uploadThumbnail");
    await act(() => createPlaceWithPhoto(runtime));
    await advanceTimers(RUN_TIME_MS);
    await pressButton("Sign out");
    expect(getDialog().getByText(/1 change hasn’t been sent yet/)).toBeVisible();
  });

  it("recovers from an unreachable server with Sync now", async () => {
    const runtime = await renderSignedIn();
    failRequests(runtime, "pullRecords");
    await pressAndSync("Sync now");
    expect(getHeading("Can’t reach your cloud")).toBeVisible();
    clearFaults(runtime);
    await pressAndSync("Sync now");
    expect(getHeading("Synced")).toBeVisible();
  });

  it("shows Sync off after the API's 401", async () => {
    const runtime = await renderSignedIn();
    failRequests(runtime, "pullRecords", new ApiError("unauthorized", "Not signed in", 401));
    await pressAndSync("Sync now");
    expect(getHeading("Sync off")).toBeVisible();
  });

  it("opens the editor of a place that the server refused", async () => {
    const { journal } = await renderSignedIn();
    await runAndSync(() =>
      journal.places.create(buildPlaceFields({ title: "Louvre", notes: "\0" })),
    );
    expect(getHeading("1 item didn’t sync")).toBeVisible();
    await pressButton(/Louvre/);
    expect(screen.getByDisplayValue("Louvre")).toBeVisible();
  });

  it.each(["Sign out", "Delete cloud copy"])("counts missing photos before %s", async (action) => {
    const { services } = await renderSignedIn();
    const photo = buildPhotoRecord();
    services.syncApi.server
      .getJournal("ada")
      .push([photo, buildPlaceRecord({ photoId: photo.id })]);
    await pressAndSync("Sync now");
    await pressButton(action);
    expect(getDialog().getByText(/1 photo hasn’t reached this phone yet/)).toBeVisible();
  });

  it.each(["Sign out", "Delete cloud copy"])("shows Sync off after %s", async (action) => {
    await renderSignedIn();
    await pressButton(action);
    await confirmDialog(action);
    expect(getHeading("Sync off")).toBeVisible();
  });

  it("stays signed in when the cloud copy could not be deleted", async () => {
    failRequests(await renderSignedIn(), "deleteJournal");
    await pressButton("Delete cloud copy");
    await confirmDialog("Delete cloud copy");
    expect(screen.getByText("Couldn’t delete your cloud copy")).toBeVisible();
    expect(getHeading("Synced")).toBeVisible();
  });
});
