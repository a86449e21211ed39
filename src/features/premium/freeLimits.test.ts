import { createTestRuntime } from "../../../test/createTestRuntime";
import { createPlaces } from "../../../test/factories";
import { grantPremium } from "../../../test/grantPremium";
import { getRemainingAllowance } from "./freeLimits";

it.each([
  [0, 50],
  [49, 1],
  [50, 0],
  [200, 0],
])("with %i places allows %i more", async (placeCount, expectedAllowance) => {
  const { journal, stores } = await createTestRuntime();
  createPlaces(journal, placeCount);

  expect(getRemainingAllowance(stores, "places")).toBe(expectedAllowance);
});

it("does not count a deleted place", async () => {
  const { journal, stores } = await createTestRuntime();
  const [place] = createPlaces(journal, 50);

  journal.places.remove(place.id);

  expect(getRemainingAllowance(stores, "places")).toBe(1);
});

it("does not count the built-in lists", async () => {
  const { stores } = await createTestRuntime();

  expect(getRemainingAllowance(stores, "lists")).toBe(2);
});

it("has no limit with Premium", async () => {
  const runtime = await createTestRuntime();

  await grantPremium(runtime);

  expect(getRemainingAllowance(runtime.stores, "places")).toBe(Infinity);
});
