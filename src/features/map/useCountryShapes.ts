import { useEffect, useState } from "react";

import { type CountryShapes, loadCountryShapes } from "./countryShapes";

/** Returns undefined until the shapes have loaded, which keeps them out of the first frame. */
export function useCountryShapes(): CountryShapes | undefined {
  const [shapes, setShapes] = useState<CountryShapes>();
  useEffect(() => {
    // On a phone, import() evaluates the data synchronously, before this commit reaches the screen.
    const timer = setTimeout(() => void loadCountryShapes().then(setShapes));
    return () => clearTimeout(timer);
  }, []);
  return shapes;
}
