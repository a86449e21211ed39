import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import type { CountryStat } from "@/db/readJournalStats";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { CountryBar } from "./CountryBar";

const COLLAPSED_COUNTRY_COUNT = 4;

/** `countries` must be sorted by descending place count. */
export function CountryBars({ countries }: { countries: readonly CountryStat[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCountries = isExpanded ? countries : countries.slice(0, COLLAPSED_COUNTRY_COUNT);
  const maxPlaceCount = countries[0]?.placeCount ?? 0;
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
