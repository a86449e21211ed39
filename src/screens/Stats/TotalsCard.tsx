import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { JournalStats } from "@/db/readJournalStats";
import { getFillOpacity } from "@/features/map/shading";
import { VisitedCountriesMap } from "@/features/stats/VisitedCountriesMap";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

/** From this count on, the large type overflows a third of a small phone's width. */
const MIN_LONG_COUNT = 1_000;

export function TotalsCard({ stats }: { stats: JournalStats }): ReactElement {
  const styles = useStyles();
  const { countries, countryCount, cityCount, placeCount } = stats;
  const fillOpacityByCountry = useMemo(
    () =>
      new Map(
        countries.map((country) => [country.countryCode, getFillOpacity(country.placeCount)]),
      ),
    [countries],
  );
  const hasLongCount = placeCount >= MIN_LONG_COUNT;
  const totals = [
    {
      name: "countries",
      count: countryCount,
      label: translate("common.countryCount", { count: countryCount }),
    },
    {
      name: "cities",
      count: cityCount,
      label: translate("common.cityCount", { count: cityCount }),
    },
    {
      name: "places",
      count: placeCount,
      label: translate("common.placeCount", { count: placeCount }),
    },
  ] as const;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={translate("stats.mapLabel", { countries: totals[0].label })}
      >
        <VisitedCountriesMap fillOpacityByCountry={fillOpacityByCountry} aspectRatio={1.9} />
      </View>
      <View style={styles.totals}>
        {totals.map(({ name, count, label }, index) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={label}
            style={[styles.total, index > 0 && styles.divided]}
          >
            <Text
              variant={hasLongCount ? "heading" : "largeTitle"}
              maxFontSizeMultiplier={hasLongCount ? 1 : MAX_COMPACT_FONT_SCALE}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {count.toLocaleString("en-GB")}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {translate(`stats.${name}`, { count })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  totals: { flexDirection: "row" },
  total: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
