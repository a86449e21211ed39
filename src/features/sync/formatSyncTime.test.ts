import { formatSyncTime } from "./formatSyncTime";

const NOW = new Date(2026, 9, 15, 12, 0).getTime();

it.each([
  [new Date(2026, 9, 15, 12, 5), "Just now"],
  [new Date(2026, 9, 15, 11, 59, 1), "Just now"],
  [new Date(2026, 9, 15, 11, 58), "2 min ago"],
  [new Date(2026, 9, 15, 9, 5), "Today, 09:05"],
  [new Date(2026, 9, 14, 23, 30), "Yesterday, 23:30"],
  [new Date(2026, 9, 3, 8, 0), "3 Oct 2026"],
  [null, "Not yet"],
])("formats %s as %s", (time, expectedText) => {
  expect(formatSyncTime(time?.toISOString() ?? null, NOW)).toBe(expectedText);
});
