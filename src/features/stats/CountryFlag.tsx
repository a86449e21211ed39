import type { ReactElement } from "react";

import { Text } from "@/components/Text";
import { getCountryFlag } from "@/lib/countries";

type CountryFlagProps = { countryCode: string; size: number };

/** A decorative flag emoji that keeps its size when text scales. */
export function CountryFlag({ countryCode, size }: CountryFlagProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {getCountryFlag(countryCode)}
    </Text>
  );
}
