import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import type { Pin } from "@/db/records";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { computeFillOpacities } from "../map/shading";
import { VisitedCountriesMap } from "../stats/VisitedCountriesMap";

interface JournalSummaryCardProps {
  pins: readonly Pin[];
  listCount: number;
  photoCount?: number;
}

/** Shows what a file holds, or will hold. */
export function JournalSummaryCard(props: JournalSummaryCardProps): ReactElement {
  const { pins, listCount, photoCount } = props;
  const fillOpacityByCountry = useMemo(() => computeFillOpacities(pins), [pins]);
  const countryCount = fillOpacityByCountry.size;
  const details = [
    countryCount && translate("common.countryCount", { count: countryCount }),
    translate("documents.listCount", { count: listCount }),
    photoCount && translate("documents.photoCount", { count: photoCount }),
  ];

  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <VisitedCountriesMap fillOpacityByCountry={fillOpacityByCountry} aspectRatio={2.1} />
      </View>
      <Row
        emphasis="large"
        title={translate("common.placeCount", { count: pins.length })}
        subtitle={details.filter(Boolean).join(" · ")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm } });
