import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import type { Pin } from "@/db/records";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { computeFillOpacities } from "../map/shading";
import { WorldMap } from "../map/WorldMap";

interface JournalSummaryCardProps {
  pins: readonly Pin[];
  listCount: number;
  photoCount?: number;
}

/** Shows what a file holds, or will hold. */
export function JournalSummaryCard(props: JournalSummaryCardProps): ReactElement {
  const { pins, listCount, photoCount } = props;
  const { colors } = useTheme();
  const fillColor = useSetting("countryFillColor");
  const fillOpacityByCountry = useMemo(() => computeFillOpacities(pins), [pins]);
  const details = [
    translate("common.countryCount", { count: fillOpacityByCountry.size }),
    translate("documents.listCount", { count: listCount }),
    photoCount && translate("documents.photoCount", { count: photoCount }),
  ];

  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <WorldMap
          waterColor={colors.mapWater}
          landColor={colors.mapLand}
          borderColor={colors.mapBorder}
          fillColor={fillColor}
          fillOpacityByCountry={fillOpacityByCountry}
          style={styles.map}
        />
      </View>
      <Row
        emphasis="large"
        title={translate("common.placeCount", { count: pins.length })}
        subtitle={details.filter(Boolean).join(" · ")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm }, map: { aspectRatio: 2.1 } });
