import Archive from "lucide-react-native/icons/archive";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Palette from "lucide-react-native/icons/palette";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const BENEFITS = [
  { key: "unlimited", icon: InfinityIcon },
  { key: "export", icon: Share },
  { key: "backup", icon: Archive },
  { key: "mapStyles", icon: Palette },
] as const;

export function BenefitList(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon: Icon }) => (
        <View key={key} style={styles.benefit}>
          <Icon size={20} color={colors.accent} />
          <Text style={styles.text}>{translate(`paywall.benefits.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
