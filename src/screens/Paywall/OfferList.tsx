import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Pressable } from "@/components/Pressable";
import { RadioMark } from "@/components/RadioMark";
import { Text } from "@/components/Text";
import { computeYearlySaving } from "@/features/premium/computeYearlySaving";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { type Offer, PREMIUM_PRODUCTS, type PremiumProduct } from "@/services/Billing";
import { createStyles } from "@/theme/createStyles";

import type { OffersState } from "./useOffers";

type OfferListProps = OffersState & {
  selectedOffer: Offer | undefined;
  onSelect: (product: PremiumProduct) => void;
};

export function OfferList({
  status,
  offers,
  selectedOffer,
  onSelect,
}: OfferListProps): ReactElement {
  const styles = useStyles();

  if (status === "loading") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={translate("paywall.loading")}
        style={styles.list}
      >
        {PREMIUM_PRODUCTS.map((product) => (
          <View key={product} style={styles.offer}>
            <View style={[styles.skeleton, styles.skeletonRadio]} />
            <View style={styles.details}>
              <View style={styles.skeleton} />
              <View style={styles.skeleton} />
            </View>
          </View>
        ))}
      </View>
    );
  }

  if (offers.length === 0) {
    const textKey = status === "failed" ? "offersFailed" : "noOffers";
    return (
      <Card>
        <EmptyState
          icon={status === "failed" ? WifiOff : Hourglass}
          tone={status === "failed" ? "warning" : "info"}
          title={translate(`paywall.${textKey}.title`)}
          message={translate(`paywall.${textKey}.message`)}
          style={styles.notice}
        />
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={translate("paywall.plans")} style={styles.list}>
      {offers.map((offer) => (
        <OfferOption
          key={offer.product}
          offer={offer}
          saving={offer.product === "yearly" ? computeYearlySaving(offers) : 0}
          isSelected={offer === selectedOffer}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

type OfferOptionProps = Pick<OfferListProps, "onSelect"> & {
  offer: Offer;
  saving: number;
  isSelected: boolean;
};

function OfferOption({ offer, saving, isSelected, onSelect }: OfferOptionProps): ReactElement {
  const styles = useStyles();
  const { product, displayPrice } = offer;

  function selectOffer(): void {
    playSelectionHaptic();
    onSelect(product);
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={selectOffer}
      style={[styles.offer, isSelected && styles.selectedOffer]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={styles.details}>
        <View style={styles.name}>
          <Text weight="semibold">{translate(`paywall.products.${product}.name`)}</Text>
          {saving > 0 && <Badge label={translate("paywall.saving", { percentage: saving })} />}
        </View>
        <Text>{translate(`paywall.products.${product}.price`, { price: displayPrice })}</Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  list: { gap: spacing.sm },
  offer: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOffer: {
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  skeleton: {
    width: 84,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonRadio: { width: 22, height: 22 },
  notice: { paddingVertical: spacing.lg },
}));
