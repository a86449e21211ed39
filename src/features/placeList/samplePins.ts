import type { Pin } from "@/db/records";

const SAMPLE_SIZE = 1_000;
/** Enough for the deepest fill, so that a sample shades each country as all the pins do. */
const MIN_PINS_PER_COUNTRY = 25;

/** Thins `pins` evenly, so that fitting and clustering a preview costs the same for any journal. */
export function samplePins(pins: readonly Pin[]): Pin[] {
  const stride = Math.ceil(pins.length / SAMPLE_SIZE);
  const countsByCountry = new Map<string | null, number>();
  return pins.filter(({ countryCode }, index) => {
    const count = countsByCountry.get(countryCode) ?? 0;
    if (count >= MIN_PINS_PER_COUNTRY) return index % stride === 0;
    countsByCountry.set(countryCode, count + 1);
    return true;
  });
}
