import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { type PurchaseNotice, usePurchase } from "@/features/premium/usePurchase";
import { translate } from "@/locales/translate";
import type { Offer } from "@/services/Billing";
import { SPACING } from "@/theme/tokens";

import type { OffersState } from "./useOffers";

type PaywallActionsProps = Pick<OffersState, "status"> & {
  offer: Offer | undefined;
  onRetry: () => void;
  onClose: () => void;
};

export function PaywallActions({
  status,
  offer,
  onRetry,
  onClose,
}: PaywallActionsProps): ReactElement {
  const [notice, setNotice] = useState<PurchaseNotice>();
  const { pendingOperation, buy, restore } = usePurchase(setNotice);

  return (
    <>
      {notice && !pendingOperation && <Banner tone={notice.tone} message={notice.title} />}
      {status === "loading" && (
        <Button label={translate("paywall.loading")} isDisabled onPress={onRetry} />
      )}
      {status === "failed" && <Button label={translate("common.retry")} onPress={onRetry} />}
      {status === "loaded" && !offer && (
        <Button label={translate("paywall.notNow")} onPress={onClose} />
      )}
      {offer && (
        <>
          <Button
            label={translate(`paywall.products.${offer.product}.buy`)}
            isLoading={pendingOperation === "buy"}
            isDisabled={pendingOperation === "restore"}
            onPress={() => buy(offer.product)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {translate(`paywall.products.${offer.product}.terms`, { price: offer.displayPrice })}
          </Text>
        </>
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          isCompact
          label={translate("paywall.restore")}
          isLoading={pendingOperation === "restore"}
          isDisabled={pendingOperation === "buy"}
          onPress={restore}
        />
        <Button
          variant="text"
          isCompact
          label={translate("legal.terms.title")}
          onPress={() => router.navigate("/terms")}
        />
        <Button
          variant="text"
          isCompact
          label={translate("legal.privacy.title")}
          onPress={() => router.navigate("/privacy")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginVertical: -SPACING.sm,
  },
});
