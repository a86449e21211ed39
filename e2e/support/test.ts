import { test as base, expect } from "@playwright/test";

// Chromium itself reports these: a request that a test made fail, and software rendering.
const BROWSER_MESSAGE = /^Failed to load resource|GL Driver Message|software WebGL/;

/** Fails any test in which the app logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("console", (message) => {
      const isProblem = message.type() === "error" || message.type() === "warning";
      if (isProblem && !BROWSER_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
