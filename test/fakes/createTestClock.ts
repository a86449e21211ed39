import type { Clock } from "@/lib/Clock";

export interface TestClock extends Clock {
  advance(milliseconds: number): void;
}

/** Starts at local noon on 15 October 2026 and moves only when told. */
export function createTestClock(): TestClock {
  let now = new Date(2026, 9, 15, 12).getTime();
  return {
    now: () => now,
    advance(milliseconds) {
      now += milliseconds;
    },
  };
}
