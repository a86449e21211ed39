import { act, fireEvent, screen } from "expo-router/testing-library";

import { createTestRuntime } from "../../../test/createTestRuntime";
import { createPlaces } from "../../../test/factories";
import { grantPremium } from "../../../test/grantPremium";
import { renderApp } from "../../../test/renderApp";

let runtime;
const getSettings = () => runtime.stores.settings.getState();
const openScreen = (initialUrl) => renderApp({ runtime, initialUrl });

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe("Settings", () => {
  it("shows the free plan's usage", async () => {
    createPlaces(runtime.journal, 32);
    runtime.journal.lists.create({ name: "Coffee", color: "#A8730A" });

    await openScreen("/settings");

    expect(screen.getByText("32 of 50 places · 1 of 2 lists")).toBeOnTheScreen();
  });

  it("notices a lapse when the app enters the foreground", async () => {
    await grantPremium(runtime);
    await openScreen("/settings");
    await runtime.services.billing.setOwnedProduct(null);

    await act(async () => runtime.services.lifecycle.enterForeground());

    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });

  it("notices a lapse at launch", async () => {
    await grantPremium(runtime);
    await runtime.services.billing.setOwnedProduct(null);

    await openScreen("/settings");

    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });

  it("applies a locked map style after the purchase", async () => {
    await openScreen("/settings");

    await press("radio", "Antique, Premium");
    await press("button", "Buy yearly");

    expect(await screen.findByRole("radio", { name: "Antique" })).toBeChecked();
  });

  it("keeps the map style when the Paywall is closed", async () => {
    await openScreen("/settings");

    await press("radio", "Antique, Premium");
    await press("button", "Close");

    expect(screen.getByRole("radio", { name: "Paper" })).toBeChecked();
  });

  it("continues to Export after the purchase", async () => {
    await openScreen("/settings");

    await press("button", /Export/);
    await press("button", "Buy yearly");

    expect(screen).toHavePathname("/export");
  });

  it("changes the appearance", async () => {
    await openScreen("/settings");

    await press("radio", "Dark");

    expect(getSettings().appearance).toBe("dark");
  });

  it("stops keeping originals in the library", async () => {
    await openScreen("/settings");

    await press("switch", "Keep originals in photo library");

    expect(getSettings().shouldKeepOriginalsInLibrary).toBe(false);
  });

  it("reports a setting that could not be stored", async () => {
    await openScreen("/settings");
    jest.spyOn(runtime.services.keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));

    await press("radio", "Blue");

    expect(screen.getByText("Couldn’t save that setting")).toBeOnTheScreen();
  });

  it("restores purchases", async () => {
    await openScreen("/settings");
    await runtime.services.billing.setOwnedProduct("lifetime");

    await press("button", "Restore purchases");

    expect(screen.getByText("Lifetime")).toBeOnTheScreen();
  });
});

describe("the Paywall", () => {
  it("buys the selected product", async () => {
    await openScreen("/paywall");

    await press("radio", /Monthly/);
    await press("button", "Buy monthly");

    expect(getSettings().premiumProduct).toBe("monthly");
  });

  it.each([
    ["cancel", "Buy yearly", /Purchase cancelled/],
    ["fail", "Buy yearly", /didn’t go through/],
    ["succeed", "Restore purchases", /No purchases to restore/],
  ])(
    "stays open and explains when the store's mode is %s and %s is pressed",
    async (mode, button, expectedText) => {
      await openScreen("/paywall");
      runtime.services.billing.setMode(mode);

      await press("button", button);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("loads the offers again on Retry", async () => {
    runtime.services.billing.setMode("unreachable");
    await openScreen("/paywall");
    runtime.services.billing.setMode("succeed");

    await press("button", "Retry");

    expect(screen.getByText("$17.99 / year")).toBeOnTheScreen();
  });

  it("offers nothing to buy when the store has no offers", async () => {
    runtime.services.billing.setMode("noOffers");

    await openScreen("/paywall");

    expect(screen.getByText("Premium isn’t on sale yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Buy/ })).toBeNull();
  });

  it("falls back to a general pitch for an unknown reason", async () => {
    await openScreen("/paywall?reason=unknown");

    expect(screen.getByRole("heading", { name: "Roamink Premium" })).toBeOnTheScreen();
  });
});

describe("the support form", () => {
  async function writeMessage(message) {
    await openScreen("/support");
    await act(async () => fireEvent.changeText(screen.getByLabelText("Message"), message));
  }

  it("sends the message", async () => {
    await writeMessage(" Hello ");

    await press("button", "Send message");

    expect(runtime.services.supportApi.requests).toMatchObject([{ message: "Hello", email: null }]);
    expect(screen.getByText("Message sent")).toBeOnTheScreen();
  });

  it("sends nothing without a message", async () => {
    await writeMessage("");

    await press("button", "Send message");

    expect(screen.getByText("Write a message first.")).toBeOnTheScreen();
    expect(runtime.services.supportApi.requests).toEqual([]);
  });

  it("keeps the text when sending fails", async () => {
    await writeMessage("Hello");
    jest.spyOn(runtime.services.supportApi, "sendMessage").mockRejectedValue(new Error("timeout"));

    await press("button", "Send message");

    expect(screen.getByText("Your message wasn’t sent")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
  });

  it("leaves an unsent message only after a confirmation", async () => {
    await writeMessage("Hello");

    await press("button", "Back");
    expect(screen).toHavePathname("/support");
    await press("button", "Discard message");

    expect(screen).not.toHavePathname("/support");
  });
});
