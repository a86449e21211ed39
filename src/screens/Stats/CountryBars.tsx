import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import type { CountryStat } from "@/db/readJournalStats";
import { getCountryName } from "@/lib/countries";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { CountryBar } from "./CountryBar";

const COLLAPSED_COUNTRY_COUNT = 4;

const nameCollator = new Intl.Collator("en");

function compareCountries(first: CountryStat, second: CountryStat): number {
  return (
    second.placeCount - first.placeCount ||
    nameCollator.compare(getCountryName(first.countryCode), getCountryName(second.countryCode))
  );
}

export function CountryBars({ countries }: { countries: readonly CountryStat[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedCountries = useMemo(() => [...countries].sort(compareCountries), [countries]);
  const visibleCountries = isExpanded
    ? sortedCountries
    : sortedCountries.slice(0, COLLAPSED_COUNTRY_COUNT);
  const maxPlaceCount = sortedCountries[0]?.placeCount ?? 0;
  const toggle = {
    label: translate(isExpanded ? "stats.showFewer" : "stats.showAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title={translate("stats.placesPerCountry")}
        action={countries.length > COLLAPSED_COUNTRY_COUNT ? toggle : undefined}
      />
      {countries.length === 0 ? (
        <Card isPadded>
          <Text color="textSecondary">{translate("stats.noCountries")}</Text>
        </Card>
      ) : (
        <Card>
          <View style={styles.bars}>
            {visibleCountries.map((country) => (
              <CountryBar
                key={country.countryCode}
                country={country}
                maxPlaceCount={maxPlaceCount}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bars: { paddingVertical: SPACING.xs } });
