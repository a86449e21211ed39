import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import type { CountryStat } from "@/db/readJournalStats";
import { CountryFlag } from "@/features/stats/CountryFlag";
import { getCountryName } from "@/lib/countries";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

type CountryBarProps = { country: CountryStat; maxPlaceCount: number };

const DIGIT_WIDTH = 10;

export function CountryBar({
  country: { countryCode, placeCount },
  maxPlaceCount,
}: CountryBarProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useSetting("countryFillColor");
  const isNarrow = useIsNarrowLayout();
  const { fontScale } = useWindowDimensions();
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
      <Text style={isNarrow ? styles.fill : styles.nameColumn}>{name}</Text>
      <View style={[styles.measure, isNarrow ? styles.secondLine : styles.fill]}>
        <ProgressBar
          progress={placeCount / maxPlaceCount}
          color={fillColor}
          trackColor={colors.surfaceMuted}
          style={styles.fill}
        />
        <Text weight="semibold" align="right" isTabular style={{ minWidth: countWidth }}>
          {placeCount.toLocaleString("en-GB")}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  nameColumn: { width: "36%" },
  measure: { flexDirection: "row", alignItems: "center", gap: 10 },
  secondLine: { width: "100%" },
  fill: { flex: 1 },
});
