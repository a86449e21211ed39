import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BodyLayout } from "@/components/BodyLayout";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import type { PremiumProduct } from "@/services/Billing";
import { useSetting } from "@/state/useSetting";
import { createStyles } from "@/theme/createStyles";

import { BenefitList } from "./BenefitList";
import { OfferList } from "./OfferList";
import { PaywallActions } from "./PaywallActions";
import { PaywallHeadline } from "./PaywallHeadline";
import { PaywallHero } from "./PaywallHero";
import { useOffers } from "./useOffers";

// Below this height the offers come before the benefits, so that all of them are in view.
const SHORT_WINDOW_HEIGHT = 720;

export function PaywallScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const gate = usePremiumGate();
  const isPremium = useSetting("premiumActive");
  const { status, offers, retry } = useOffers();
  const [preferredProduct, setPreferredProduct] = useState<PremiumProduct>("yearly");
  const selectedOffer = offers.find(({ product }) => product === preferredProduct) ?? offers[0];

  useEffect(() => () => gate.notifyPaywallClosed(), [gate]);

  // Waits for focus, because a purchase can complete while Terms or Privacy is open on top.
  useFocusEffect(
    useCallback(() => {
      if (isPremium) router.back();
    }, [isPremium]),
  );

  return (
    <View style={styles.screen}>
      <PaywallHero onClose={router.back} />
      <View style={styles.panel}>
        <BodyLayout
          bottomInset={insets.bottom}
          contentStyle={styles.content}
          footer={
            <PaywallActions
              status={status}
              offer={selectedOffer}
              onRetry={retry}
              onClose={router.back}
            />
          }
        >
          <PaywallHeadline />
          {!isShortWindow && <BenefitList />}
          <OfferList
            status={status}
            offers={offers}
            selectedOffer={selectedOffer}
            onSelect={setPreferredProduct}
          />
          {isShortWindow && <BenefitList />}
        </BodyLayout>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.lg },
}));
