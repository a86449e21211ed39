import { computeYearlySaving } from "./computeYearlySaving";

it.each([
  [{ monthly: 2.99, yearly: 17.99 }, 50],
  [{ monthly: 1, yearly: 15 }, 0],
  [{ monthly: 0, yearly: 10 }, 0],
  [{ yearly: 17.99 }, 0],
  [{ monthly: 2.99 }, 0],
])("computes the saving of %j as %i%%", (prices, expectedPercentage) => {
  const offers = Object.entries(prices).map(([product, price]) => ({ product, price }));

  expect(computeYearlySaving(offers)).toBe(expectedPercentage);
});
