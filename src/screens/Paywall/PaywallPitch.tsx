import { useLocalSearchParams } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Palette from "lucide-react-native/icons/palette";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Text } from "@/components/Text";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { PAYWALL_REASONS } from "@/features/premium/usePremiumGate";
import { useUsage } from "@/features/premium/useUsage";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const BENEFITS = [
  { key: "unlimited", icon: InfinityIcon },
  { key: "export", icon: Share },
  { key: "backup", icon: Archive },
  { key: "mapStyles", icon: Palette },
] as const;

const reasonSchema = z.enum(PAYWALL_REASONS).catch("upgrade");

/** Says why the Paywall opened and what Premium adds. */
export function PaywallPitch(): ReactElement {
  const { colors } = useTheme();
  const reason = reasonSchema.parse(useLocalSearchParams().reason);
  // A photo selection reaches the limit while the journal itself is still under it.
  const hasPlacesRemaining = useUsage("places") < FREE_LIMITS.places;
  const textKey = reason === "places" && hasPlacesRemaining ? "placesRemaining" : reason;

  return (
    <View style={styles.pitch}>
      <View style={styles.reason}>
        <Text role="heading" variant="title">
          {translate(`paywall.reasons.${textKey}.title`)}
        </Text>
        <Text color="textMuted">
          {translate(`paywall.reasons.${textKey}.message`, FREE_LIMITS)}
        </Text>
      </View>
      {BENEFITS.map(({ key, icon: Icon }) => (
        <View key={key} style={styles.benefit}>
          <Icon size={20} color={colors.accent} />
          <Text style={styles.benefitText}>{translate(`paywall.benefits.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.sm },
  reason: { gap: SPACING.xs, marginBottom: SPACING.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  benefitText: { flex: 1 },
});
