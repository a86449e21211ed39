import Cloud from "lucide-react-native/icons/cloud";
import CreditCard from "lucide-react-native/icons/credit-card";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { LegalPage } from "./LegalPage";

const DATA_FLOWS = [
  { key: "addresses", icon: MapPin },
  { key: "maps", icon: MapIcon },
  { key: "sync", icon: Cloud },
  { key: "signIn", icon: KeyRound },
  { key: "support", icon: Mail },
  { key: "exports", icon: Share },
  { key: "purchases", icon: CreditCard },
  { key: "device", icon: Smartphone },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage page="privacy">
      {DATA_FLOWS.map(({ key, icon }) => (
        <Card key={key} isPadded>
          <View style={styles.header}>
            <IconTile icon={icon} size={40} />
            <View style={styles.titles}>
              <Text role="heading" weight="semibold">
                {translate(`legal.privacy.${key}.title`)}
              </Text>
              <Text variant="caption" weight="medium" color="accent">
                {translate("legal.privacy.recipient", {
                  name: translate(`legal.privacy.${key}.recipient`),
                })}
              </Text>
            </View>
          </View>
          <Text color="textSecondary">{translate(`legal.privacy.${key}.body`)}</Text>
        </Card>
      ))}
      <Text variant="caption" color="textMuted">
        {translate("legal.privacy.footnote")}
      </Text>
    </LegalPage>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
