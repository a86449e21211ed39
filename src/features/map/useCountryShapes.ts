import { useEffect, useState } from "react";

import { loadCountryShapes } from "./countryShapes";

type CountryShapes = Awaited<ReturnType<typeof loadCountryShapes>>;

/** Returns undefined until the shapes have loaded, which keeps them out of the first frame. */
export function useCountryShapes(): CountryShapes | undefined {
  const [shapes, setShapes] = useState<CountryShapes>();
  useEffect(() => void loadCountryShapes().then(setShapes), []);
  return shapes;
}
