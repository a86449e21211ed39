import { groupAssetsByMonth } from "./groupAssetsByMonth";

test("splits at local midnight and puts undated photos last", () => {
  const octoberStart = new Date(2026, 9, 1).getTime();

  const months = groupAssetsByMonth([
    { id: "undated", creationTime: null },
    { id: "october", creationTime: octoberStart },
    { id: "late-september", creationTime: octoberStart - 1 },
    { id: "early-september", creationTime: new Date(2026, 8, 1).getTime() },
  ]);

  expect(months.map(({ assets }) => assets.map(({ id }) => id))).toEqual([
    ["october"],
    ["late-september", "early-september"],
    ["undated"],
  ]);
});
