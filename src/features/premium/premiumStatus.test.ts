import { createTestRuntime } from "../../../test/createTestRuntime";
import { grantPremium } from "../../../test/grantPremium";
import { unavailableBilling } from "@/services/device/unavailableBilling";

import { buyPremium, refreshPremiumStatus, restorePremium } from "./premiumStatus";

let runtime;
let billing;
const getSettings = () => runtime.stores.settings.getState();

beforeEach(async () => {
  runtime = await createTestRuntime();
  billing = runtime.services.billing;
});

describe("buyPremium", () => {
  it("stores the purchased product for the next launch", async () => {
    await buyPremium(runtime, "lifetime");

    runtime = await createTestRuntime(runtime.services);

    expect(getSettings()).toMatchObject({ premiumActive: true, premiumProduct: "lifetime" });
  });

  it.each([
    ["cancel", "cancelled"],
    ["fail", "purchaseFailed"],
  ])("grants nothing when the store's mode is %s", async (mode, expectedOutcome) => {
    billing.setMode(mode);

    expect(await buyPremium(runtime, "yearly")).toBe(expectedOutcome);
    expect(getSettings().premiumActive).toBe(false);
  });

  it("grants Premium even when the settings cannot be stored", async () => {
    jest.spyOn(runtime.services.keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));

    expect(await buyPremium(runtime, "yearly")).toBe("purchased");
    expect(getSettings().premiumActive).toBe(true);
  });
});

describe("restorePremium", () => {
  it("grants the product that the store account owns", async () => {
    await billing.setOwnedProduct("monthly");

    expect(await restorePremium(runtime)).toBe("restored");
    expect(getSettings()).toMatchObject({ premiumActive: true, premiumProduct: "monthly" });
  });

  it("tells an account without purchases from an unreachable store", async () => {
    expect(await restorePremium(runtime)).toBe("nothingToRestore");
    billing.setMode("unreachable");
    expect(await restorePremium(runtime)).toBe("restoreFailed");
  });
});

describe("refreshPremiumStatus", () => {
  it("grants Premium that was bought on another device", async () => {
    await billing.setOwnedProduct("yearly");

    await refreshPremiumStatus(runtime);

    expect(getSettings().premiumActive).toBe(true);
  });

  it("keeps the last known status when the check fails", async () => {
    await grantPremium(runtime);
    billing.setMode("unreachable");

    await refreshPremiumStatus(runtime);

    expect(getSettings().premiumActive).toBe(true);
  });

  it.each([
    ["satellite", "paper"],
    ["standard", "standard"],
  ])("turns the map style %s into %s on a lapse", async (mapStyle, expectedStyle) => {
    await grantPremium(runtime);
    await runtime.stores.settings.update({ mapStyle });
    await billing.setOwnedProduct(null);

    await refreshPremiumStatus(runtime);

    expect(getSettings()).toMatchObject({
      premiumActive: false,
      premiumProduct: null,
      mapStyle: expectedStyle,
    });
  });

  it("does not undo a purchase that completes while it waits for the store", async () => {
    jest.spyOn(billing, "isActive").mockImplementation(async () => {
      await grantPremium(runtime);
      return false;
    });

    await refreshPremiumStatus(runtime);

    expect(getSettings().premiumActive).toBe(true);
  });
});

it("never grants Premium with the release's Billing", async () => {
  runtime.services.billing = unavailableBilling;

  await buyPremium(runtime, "lifetime");
  await restorePremium(runtime);
  await refreshPremiumStatus(runtime);

  expect(getSettings().premiumActive).toBe(false);
});
