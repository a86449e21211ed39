import { ApiError } from "@/api/ApiError";
import { readInstall } from "@/features/sync/installStorage";

import { buildPlaceFields, createPlaces } from "../factories";
import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { failRequests, interceptReply } from "./faults";
import {
  advanceTime,
  countPlaces,
  createPhone,
  createPhonePair,
  createPhoneServices,
  createPlaceWithPhoto,
  launchPhone,
  restartPhone,
  setOnline,
  signIn,
  type Phone,
} from "./phones";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getSession(phone: Phone) {
  const { session, signOutReason } = phone.sync.status.getState();
  return signOutReason ? `${session}: ${signOutReason}` : session;
}

describe("signing in", () => {
  it("makes no request before the user signs in", async () => {
    const phone = await createPhone();
    const intercept = jest.spyOn(phone.services.syncApi, "intercept");
    createPlaces(phone.journal, 1);
    phone.services.lifecycle.enterForeground();
    await advanceTime();
    expect(intercept).not.toHaveBeenCalled();
  });

  it("creates a 256-bit token", async () => {
    const phone = await signIn(await createPhone());
    expect((await readInstall(phone.services))?.token).toMatch(/^[0-9a-f]{64}$/);
  });

  it("accepts the link of an earlier attempt", async () => {
    const phone = await createPhone();
    await phone.sync.beginSignIn();
    const code = phone.services.signInBrowser.logIn("ada");
    await phone.sync.beginSignIn();
    await phone.sync.completeSignIn({ code });
    expect(getSession(phone)).toBe("signedIn");
  });

  it("fails for a link that another phone started", async () => {
    const phone = await createPhone();
    const otherPhone = await createPhone(phone.services.syncApi.server);
    await phone.sync.beginSignIn();
    await otherPhone.sync.beginSignIn();
    await phone.sync.completeSignIn({ code: otherPhone.services.signInBrowser.logIn("ben") });
    expect(getSession(phone)).toBe("signedOut: failed");
  });

  it("ignores a link while signed in", async () => {
    const phone = await signIn(await createPhone());
    await phone.sync.completeSignIn({ error: "failed" });
    expect(getSession(phone)).toBe("signedIn");
  });

  it("fails when no browser opens", async () => {
    const phone = await createPhone();
    jest.spyOn(phone.services.signInBrowser, "openUrl").mockRejectedValue(new Error("No activity"));
    await phone.sync.beginSignIn();
    expect(getSession(phone)).toBe("signedOut: failed");
  });
});

describe("another journal", () => {
  async function switchJournal() {
    const phone = await signIn(await createPhone(), "ada");
    const place = await createPlaceWithPhoto(phone);
    await advanceTime();
    await phone.sync.signOut();
    await signIn(phone, "ben");
    const { server } = phone.services.syncApi;
    return { phone, place, server, cloud: server.getJournal("ben") };
  }

  it("uploads nothing before the user confirms, even after a restart", async () => {
    const { phone, cloud } = await switchJournal();
    const restarted = await restartPhone(phone);
    createPlaces(restarted.journal, 1);
    await advanceTime();
    expect(getSession(restarted)).toBe("confirmingJournal");
    expect(cloud.getRecords()).toEqual([]);
  });

  it("uploads the already synced records and thumbnails once confirmed", async () => {
    const { phone, place, cloud } = await switchJournal();
    await phone.sync.confirmJournal();
    await advanceTime();
    expect(cloud.findRecord("place", place.id)).toBeDefined();
    expect(cloud.thumbnails.has(place.photoId)).toBe(true);
  });

  it("ignores a late reply from the previous journal", async () => {
    const phone = await signIn(await createPhone(), "ada");
    let deliverReply = () => {};
    interceptReply(
      phone,
      "pushRecords",
      () => new Promise<void>((resolve) => (deliverReply = resolve)),
    );
    const { id } = phone.journal.places.create(buildPlaceFields());
    await advanceTime();
    await phone.sync.signOut();
    await signIn(phone, "ben");
    await setOnline(phone, false);
    await phone.sync.confirmJournal();
    deliverReply();
    await advanceTime();
    await setOnline(phone, true);
    expect(phone.services.syncApi.server.getJournal("ben").findRecord("place", id)).toBeDefined();
  });
});

describe("signing out", () => {
  it("revokes the token and keeps the journal", async () => {
    const phone = await signIn(await createPhone());
    createPlaces(phone.journal, 2);
    await phone.sync.signOut();
    await advanceTime();
    expect(phone.services.syncApi.server.installs.size).toBe(0);
    expect(countPlaces(phone)).toBe(2);
  });

  it("works offline, and revokes the token after a reconnect", async () => {
    const phone = await signIn(await createPhone());
    await setOnline(phone, false);
    await phone.sync.signOut();
    const restarted = await restartPhone(phone);
    expect(getSession(restarted)).toBe("signedOut");
    await setOnline(restarted, true);
    expect(phone.services.syncApi.server.installs.size).toBe(0);
  });

  it.each([
    [new ApiError("unauthorized", "Not signed in", 401), "signedOut: revoked"],
    [new ApiError("unauthorized", "Forbidden", 403), "signedOut: revoked"],
    [new ApiError("unreachable", "Wi-Fi login page", 401), "signedIn"],
    [new ApiError("unreachable", "Proxy page", 403), "signedIn"],
  ])("after %s, the session is %s", async (error, expectedSession) => {
    const phone = await signIn(await createPhone());
    failRequests(phone, "pullRecords", error);
    phone.services.lifecycle.enterForeground();
    await advanceTime();
    expect(getSession(phone)).toBe(expectedSession);
  });
});

describe("deleting the cloud copy", () => {
  it("signs out the other phone, which keeps its journal", async () => {
    const { first, second } = await createPhonePair();
    createPlaces(first.journal, 2);
    await advanceTime();
    await first.sync.deleteCloudCopy();
    await advanceTime();
    expect(getSession(second)).toBe("signedOut: revoked");
    expect(countPlaces(second)).toBe(2);
  });

  it("stays signed out when the app enters the foreground during the request", async () => {
    const phone = await signIn(await createPhone());
    interceptReply(phone, "deleteJournal", phone.services.lifecycle.enterForeground);
    await phone.sync.deleteCloudCopy();
    await advanceTime();
    expect(getSession(phone)).toBe("signedOut");
  });

  it("uploads the journal again at the next sign-in", async () => {
    const { server, first } = await createPhonePair();
    const { photoId } = await createPlaceWithPhoto(first);
    await advanceTime();
    await first.sync.deleteCloudCopy();
    await signIn(first);
    expect(server.getJournal("ada").thumbnails.has(photoId)).toBe(true);
  });
});

describe("storage that comes from another install", () => {
  it("is signed out after a device backup, and carries on after a sign-in", async () => {
    const { first, second } = await createPhonePair();
    first.kill();
    createPlaces(first.journal, 1);
    createPlaces(second.journal, 2);
    const newPhone = await launchPhone({ ...first.services, secureStorage: createMemoryStorage() });
    expect(getSession(newPhone)).toBe("signedOut");
    await signIn(newPhone);
    expect([countPlaces(newPhone), countPlaces(second)]).toEqual([3, 3]);
  });

  it("does not use a token that the keychain kept through an uninstall", async () => {
    const { server, first } = await createPhonePair();
    first.kill();
    const { secureStorage } = first.services;
    const reinstalled = await launchPhone({ ...createPhoneServices(server), secureStorage });
    expect(getSession(reinstalled)).toBe("signedOut");
  });

  it("resumes on foreground when the token could not be read at launch", async () => {
    const phone = await signIn(await createPhone());
    jest.spyOn(phone.services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Locked"));
    const restarted = await restartPhone(phone);
    expect(getSession(restarted)).toBe("signedOut");
    restarted.services.lifecycle.enterForeground();
    await advanceTime();
    expect(getSession(restarted)).toBe("signedIn");
  });
});
