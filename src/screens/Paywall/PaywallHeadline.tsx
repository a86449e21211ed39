import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Text } from "@/components/Text";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { PAYWALL_REASONS } from "@/features/premium/usePremiumGate";
import { useUsage } from "@/features/premium/useUsage";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

const reasonSchema = z.enum(PAYWALL_REASONS).catch("upgrade");

/** Says why the Paywall opened. */
export function PaywallHeadline(): ReactElement {
  const reason = reasonSchema.parse(useLocalSearchParams().reason);
  // A photo selection reaches the limit while the journal itself is still under it.
  const hasPlacesRemaining = useUsage("places") < FREE_LIMITS.places;
  const textKey = reason === "places" && hasPlacesRemaining ? "placesRemaining" : reason;

  return (
    <View style={styles.headline}>
      <Text role="heading" variant="title">
        {translate(`paywall.reasons.${textKey}.title`)}
      </Text>
      <Text color="textMuted">{translate(`paywall.reasons.${textKey}.message`, FREE_LIMITS)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: SPACING.xs } });
