import { screen } from "@testing-library/react-native";

import type { NewPlace } from "@/db/createPlaceRepository";

import { createTestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, TOKYO, TOKYO_ADDRESS } from "../../../test/factories";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const SHRINE = { title: "Shrine", ...TOKYO, ...TOKYO_ADDRESS };

async function openStats(places: Partial<NewPlace>[], initialUrl = "/stats") {
  const runtime = await createTestRuntime();
  const records = places.map((fields) => runtime.journal.places.create(buildPlaceFields(fields)));
  await renderApp({ runtime, initialUrl });
  return records;
}

function getTotals() {
  return screen
    .getAllByLabelText(/^\d+ (countr|cit|place)\w*$/)
    .map(({ props }) => props["aria-label"]);
}

test("an empty journal shows zeros and a hint", async () => {
  await openStats([]);

  expect(getTotals()).toEqual(["0 countries", "0 cities", "0 places"]);
  expect(screen.getByRole("button", { name: "Add your first place" })).toBeOnTheScreen();
});

test("shows the totals", async () => {
  await openStats([{}, {}, { city: "Lyon" }, SHRINE]);

  expect(getTotals()).toEqual(["2 countries", "3 cities", "4 places"]);
});

test("lists the 10 latest visits", async () => {
  const years = Array.from({ length: 12 }, (_, index) => 2012 + index);
  await openStats(years.map((year) => ({ title: `Trip ${year}`, visitedAt: `${year}-05-01` })));

  const titles = screen.getAllByText(/^Trip/).map(({ props }) => props.children);
  expect(titles).toEqual(
    years
      .slice(2)
      .reverse()
      .map((year) => `Trip ${year}`),
  );
});

test.each([
  ["2026-10-15", "Today"],
  ["2026-09-14", "14 Sep"],
  ["2025-09-14", "Sep 2025"],
])("labels a visit on %s as %s", async (visitedAt, expected) => {
  await openStats([{ visitedAt }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a recent visit opens its place", async () => {
  const [place] = await openStats([SHRINE]);
  await pressButton(/^Shrine/);

  expect(screen).toHavePathname(`/place/${place?.id}`);
});

test("sorts countries with equal counts by name", async () => {
  await openStats(["CH", "DE", "NO", "NO"].map((countryCode) => ({ countryCode })));

  const names = screen.getAllByText(/^(Germany|Norway|Switzerland)$/);
  expect(names.map(({ props }) => props.children)).toEqual(["Norway", "Germany", "Switzerland"]);
});

test("Show all reveals the remaining countries", async () => {
  await openStats(["DE", "ES", "FR", "IT", "PT"].map((countryCode) => ({ countryCode })));
  expect(screen.queryByRole("button", { name: "Spain, 1 place" })).toBeNull();

  await pressButton("Show all");
  expect(screen.getByRole("button", { name: "Spain, 1 place" })).toBeOnTheScreen();
});

test("a country's bar opens only that country's places", async () => {
  await openStats([{}, SHRINE]);
  await pressButton("Japan, 1 place");

  expect(screen.getByText("1 place in 1 city")).toBeOnTheScreen();
  expect(screen.getByText("Shrine")).toBeOnTheScreen();
  expect(screen.queryByText("Café")).toBeNull();
});

test("a link to an unknown country leads back to Stats", async () => {
  await openStats([{}], "/stats/nowhere");
  await pressButton("See your stats");

  expect(screen).toHavePathname("/stats");
});
