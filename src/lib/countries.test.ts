import { getCountryFlag, getCountryName } from "./countries";

describe("getCountryName", () => {
  it.each([
    ["FR", "France"],
    ["US", "United States"],
    ["XK", "Kosovo"],
  ])("names %s %s", (countryCode, expected) => {
    expect(getCountryName(countryCode)).toBe(expected);
  });

  it("returns an unknown code unchanged", () => {
    expect(getCountryName("ZZ")).toBe("ZZ");
  });
});

describe("getCountryFlag", () => {
  it("returns the flag emoji", () => {
    expect(getCountryFlag("FR")).toBe("🇫🇷");
  });

  it("returns a white flag for an unknown code", () => {
    expect(getCountryFlag("ZZ")).toBe("🏳️");
  });
});
