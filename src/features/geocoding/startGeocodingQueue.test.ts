import { ApiError } from "@/api/ApiError";
import { PENDING_ADDRESS, type NewPlace } from "@/db/createPlaceRepository";
import { findPendingPlaceIds } from "@/db/findPendingPlaceIds";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import {
  buildPlaceFields,
  createPlaces,
  PARIS_ADDRESS,
  TOKYO,
  TOKYO_ADDRESS,
} from "../../../test/factories";
import { OPEN_SEA } from "../../../test/fakes/createFakeGeocodingApi";
import { MAX_CONCURRENT_LOOKUPS } from "./geocodeBatch";
import { retryGeocoding } from "./retryGeocoding";
import { BATCH_SIZE, startGeocodingQueue } from "./startGeocodingQueue";

const SERVER_ERROR = new ApiError("internal_error", "Internal error", 500);

let runtime: TestRuntime;
let api: TestRuntime["services"]["geocodingApi"];
let stopQueue: () => void;

beforeEach(async () => {
  runtime = await createTestRuntime();
  api = runtime.services.geocodingApi;
  jest.useFakeTimers();
  stopQueue = startGeocodingQueue(runtime);
});

afterEach(() => stopQueue());

function createPendingPlace(overrides: Partial<NewPlace> = {}) {
  return runtime.journal.places.create(buildPlaceFields({ ...PENDING_ADDRESS, ...overrides }));
}

const readPlace = (id: string) => runtime.journal.places.findById(id);
const countPendingPlaces = () => findPendingPlaceIds(runtime.journal.database).length;
const runQueue = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);

describe("results", () => {
  it("stores the address as an automatic edit", async () => {
    const place = createPendingPlace();

    await runQueue();

    expect(readPlace(place.id)).toMatchObject({
      ...PARIS_ADDRESS,
      geocodeState: "done",
      updatedAt: new Date(Date.parse(place.updatedAt) + 1).toISOString(),
    });
  });

  it("marks a place in the open sea as done without an address", async () => {
    const { id } = createPendingPlace(OPEN_SEA);

    await runQueue();

    expect(readPlace(id)).toMatchObject({ geocodeState: "done", address: null });
  });

  it.each([
    ["photo", "Untitled place", "Paris"],
    ["photo", "Renamed", "Renamed"],
    ["manual", "Untitled place", "Untitled place"],
  ] as const)("titles a %s place named %p as %p", async (source, title, expectedTitle) => {
    const { id } = createPendingPlace({ source, title });

    await runQueue();

    expect(readPlace(id)?.title).toBe(expectedTitle);
  });

  it("does not title a photo place with a city name that is too long for a title", async () => {
    const result = { address: null, city: "x".repeat(121), countryCode: "FR" };
    jest.spyOn(api, "reverseGeocode").mockResolvedValue(result);
    const { id } = createPendingPlace({ source: "photo", title: "Untitled place" });

    await runQueue();

    expect(readPlace(id)).toMatchObject({ title: "Untitled place", city: result.city });
  });

  it("discards the reply for a position that the place has left", async () => {
    const sendReply = api.deferNextReply();
    const { id } = createPendingPlace();
    await runQueue();

    runtime.journal.places.update(id, TOKYO);
    sendReply();
    await runQueue();

    expect(readPlace(id)).toMatchObject(TOKYO_ADDRESS);
  });

  it("keeps a rename made during the request", async () => {
    const sendReply = api.deferNextReply();
    const { id } = createPendingPlace({ source: "photo", title: "Untitled place" });
    await runQueue();

    runtime.journal.places.update(id, { title: "Picnic" });
    sendReply();
    await runQueue();

    expect(readPlace(id)).toMatchObject({ title: "Picnic", city: "Paris" });
  });

  it("does not look up a deleted place", async () => {
    runtime.journal.places.remove(createPendingPlace().id);

    await runQueue();

    expect(api.requests).toEqual([]);
  });
});

describe("triggers", () => {
  it("geocodes at launch the places that an earlier run left pending", async () => {
    stopQueue();
    const { id } = createPendingPlace();

    stopQueue = startGeocodingQueue(await createTestRuntime(runtime.services));
    await runQueue();

    expect(readPlace(id)).toMatchObject(PARIS_ADDRESS);
  });

  it("geocodes a place that arrives through sync", async () => {
    const pulledPlace = { ...createPlaces(runtime.journal, 1)[0]!, ...PENDING_ADDRESS };

    runtime.journal.places.write([pulledPlace], { isPending: false });
    await runQueue();

    expect(readPlace(pulledPlace.id)).toMatchObject(PARIS_ADDRESS);
  });

  it("sends no request while offline", async () => {
    runtime.services.network.setOnline(false);
    createPendingPlace();

    await runQueue(600_000);

    expect(api.requests).toEqual([]);
  });

  it("cuts the backoff short when the app returns to the foreground", async () => {
    api.setError(SERVER_ERROR);
    const { id } = createPendingPlace();
    await runQueue();

    api.setError(null);
    runtime.services.lifecycle.enterForeground();
    await runQueue();

    expect(readPlace(id)).toMatchObject(PARIS_ADDRESS);
  });
});

describe("failures", () => {
  it("marks a place as failed on the API's validation error, until it is retried", async () => {
    api.setError(new ApiError("invalid_request", "lat is out of range", 422));
    const { id } = createPendingPlace();
    await runQueue();
    expect(readPlace(id)?.geocodeState).toBe("failed");

    api.setError(null);
    retryGeocoding(runtime.journal, id);
    await runQueue();

    expect(readPlace(id)?.geocodeState).toBe("done");
  });

  it("leaves a place pending when a Wi-Fi login page answers", async () => {
    api.setError(new ApiError("unreachable", "Unexpected body", 200));
    const { id } = createPendingPlace();

    await runQueue();

    expect(readPlace(id)?.geocodeState).toBe("pending");
  });

  it("retries with exponential backoff", async () => {
    api.setError(SERVER_ERROR);
    createPendingPlace();

    await runQueue(60_000);

    // The delays are 1–2 s, 2–4 s, 4–8 s, 8–16 s and 16–32 s.
    expect([5, 6]).toContain(api.requests.length);
  });

  it("waits for Retry-After even when the network reconnects", async () => {
    api.setError(new ApiError("rate_limited", "Too many requests", 429, 30_000));
    createPendingPlace();
    await runQueue();

    api.setError(null);
    runtime.services.network.setOnline(false);
    runtime.services.network.setOnline(true);
    await runQueue(29_000);
    expect(api.requests).toHaveLength(1);

    await runQueue(1_000);
    expect(countPendingPlaces()).toBe(0);
  });

  it("geocodes the other places when some always fail", async () => {
    const reverseGeocode = api.reverseGeocode;
    api.reverseGeocode = (coordinate) =>
      coordinate.latitude === TOKYO.latitude
        ? Promise.reject(SERVER_ERROR)
        : reverseGeocode(coordinate);
    createPlaces(runtime.journal, 10, { ...PENDING_ADDRESS, ...TOKYO });
    createPlaces(runtime.journal, 20, PENDING_ADDRESS);

    await runQueue(10_000);

    expect(countPendingPlaces()).toBe(10);
  });

  it("retries when the result cannot be written", async () => {
    const { id } = createPendingPlace();
    jest.spyOn(runtime.journal.places, "updateAutomatically").mockImplementationOnce(() => {
      throw new Error("database or disk is full");
    });

    await runQueue(3_000);

    expect(readPlace(id)).toMatchObject(PARIS_ADDRESS);
  });
});

describe("2,000 pending places", () => {
  beforeEach(() => {
    createPlaces(runtime.journal, 2_000, PENDING_ADDRESS);
  });

  it("are written in one transaction per batch", async () => {
    const listener = jest.fn();
    runtime.journal.subscribe(listener);

    await runQueue();

    expect(countPendingPlaces()).toBe(0);
    expect(listener).toHaveBeenCalledTimes(2_000 / BATCH_SIZE);
  });

  it("have a bounded number of requests in flight", async () => {
    for (let index = 0; index < BATCH_SIZE; index += 1) api.deferNextReply();

    await runQueue();

    expect(api.requests).toHaveLength(MAX_CONCURRENT_LOOKUPS);
  });

  it("cost one request per worker during an outage", async () => {
    api.setError(SERVER_ERROR);

    await runQueue();

    expect(api.requests).toHaveLength(MAX_CONCURRENT_LOOKUPS);
  });
});
