import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/Card";
import { Pressable } from "@/components/Pressable";
import { ProgressBar } from "@/components/ProgressBar";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import type { CountryStat } from "@/db/readJournalStats";
import { CountryFlag } from "@/features/stats/CountryFlag";
import { getCountryName } from "@/lib/countries";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

const COLLAPSED_COUNTRY_COUNT = 4;
const DIGIT_WIDTH = 10;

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

type CountryBarProps = { country: CountryStat; maxPlaceCount: number };

function CountryBar({
  country: { countryCode, placeCount },
  maxPlaceCount,
}: CountryBarProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useSetting("countryFillColor");
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const name = getCountryName(countryCode);
  // Every count gets the width of the largest, so that the bars align.
  const countWidth = maxPlaceCount.toLocaleString("en-GB").length * DIGIT_WIDTH * fontScale;

  return (
    <Pressable
      feedback="highlight"
      aria-label={`${name}, ${translate("common.placeCount", { count: placeCount })}`}
      onPress={() => router.navigate({ pathname: "/stats/[countryCode]", params: { countryCode } })}
      style={styles.row}
    >
      <CountryFlag countryCode={countryCode} size={20} />
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      <ProgressBar
        progress={placeCount / maxPlaceCount}
        color={fillColor}
        trackColor={colors.surfaceMuted}
        style={styles.bar}
      />
      <Text
        weight="semibold"
        align="right"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ minWidth: countWidth }}
      >
        {placeCount.toLocaleString("en-GB")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bars: { paddingVertical: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
  },
  name: { width: "35%" },
  bar: { flex: 1 },
});
