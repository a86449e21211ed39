import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ColorSwatches } from "@/components/ColorSwatches";
import { Text } from "@/components/Text";
import { useUpdateSettings } from "@/features/settings/useUpdateSettings";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";
import { FILL_COLORS } from "@/theme/palette";
import { SPACING } from "@/theme/tokens";

import { MapStylePicker } from "./MapStylePicker";

export function MapCard(): ReactElement {
  const fillColor = useSetting("countryFillColor");
  const updateSettings = useUpdateSettings();

  return (
    <Card>
      <View style={styles.section}>
        <Text style={styles.label}>{translate("settings.countryFill")}</Text>
        <ColorSwatches
          label={translate("settings.countryFill")}
          swatches={FILL_COLORS}
          value={fillColor}
          onChange={(countryFillColor) => updateSettings({ countryFillColor })}
          style={styles.swatches}
        />
      </View>
      <View style={styles.section}>
        <Text style={styles.label}>{translate("settings.mapStyle")}</Text>
        <MapStylePicker />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: 10 },
  label: { paddingHorizontal: 14 },
  swatches: { marginHorizontal: 6 },
});
