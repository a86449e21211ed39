import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { useUsage } from "@/features/premium/useUsage";
import { translate } from "@/locales/translate";
import { useSetting } from "@/state/useSetting";
import { createStyles } from "@/theme/createStyles";
import { withOpacity } from "@/theme/palette";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function PlanCard(): ReactElement {
  return useSetting("premiumActive") ? <PremiumPlanCard /> : <FreePlanCard />;
}

function FreePlanCard(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const gate = usePremiumGate();
  const placeCount = useUsage("places");
  const listCount = useUsage("lists");
  const isOverLimit = placeCount > FREE_LIMITS.places || listCount > FREE_LIMITS.lists;

  return (
    <View style={[styles.card, styles.freeCard]}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" color="onBrand">
          {translate("settings.plan.free")}
        </Text>
        <Pressable onPress={() => gate.ensurePremium("upgrade")} style={styles.target}>
          <View style={styles.pill}>
            <Text variant="label" color="brand">
              {translate("settings.plan.seePremium")}
            </Text>
          </View>
        </Pressable>
      </View>
      <ProgressBar
        label={translate("settings.plan.placesUsed")}
        progress={placeCount / FREE_LIMITS.places}
        color={colors.brandHighlight}
        trackColor={withOpacity(colors.onBrand, 0.22)}
      />
      <Text variant="caption" color="onBrand">
        {translate("settings.plan.freeUsage", { placeCount, listCount, ...FREE_LIMITS })}
      </Text>
      {isOverLimit && (
        <Text variant="caption" color="onBrand">
          {translate("settings.plan.overLimit")}
        </Text>
      )}
    </View>
  );
}

function PremiumPlanCard(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const product = useSetting("premiumProduct");
  const placeCount = translate("common.placeCount", { count: useUsage("places") });

  return (
    <View style={[styles.card, styles.premiumCard]}>
      <View style={styles.emblem}>
        <Sparkles size={22} color={colors.brandHighlight} />
      </View>
      <View style={styles.texts}>
        <View style={styles.header}>
          <Text role="heading" variant="headline" color="onBrand">
            {translate("settings.plan.premium")}
          </Text>
          {product && (
            <Text variant="label" color="onBrand">
              {translate(`paywall.products.${product}.name`)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="onBrand">
          {translate("settings.plan.premiumUsage", { placeCount })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { padding: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.brand },
  freeCard: { gap: spacing.sm, paddingTop: spacing.sm },
  premiumCard: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  emblem: {
    padding: 11,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.onBrand, 0.14),
  },
  texts: { flex: 1, gap: 2 },
}));
