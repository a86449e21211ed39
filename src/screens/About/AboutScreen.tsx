import { openURL } from "expo-linking";
import { router } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import FileText from "lucide-react-native/icons/file-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "@/components/AppLogo";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { useSnackbar } from "@/components/useSnackbar";
import { getAppVersion } from "@/features/settings/getAppVersion";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const CREDITS = [
  { key: "geoNames", url: "https://www.geonames.org" },
  { key: "countryCoder", url: "https://github.com/rapideditor/country-coder" },
  { key: "naturalEarth", url: "https://www.naturalearthdata.com" },
  { key: "googleMaps", url: "https://www.google.com/help/terms_maps" },
  { key: "inter", url: "https://rsms.me/inter" },
  { key: "lucide", url: "https://lucide.dev" },
] as const;

export function AboutScreen(): ReactElement {
  const { colors } = useTheme();
  const snackbar = useSnackbar();
  const version = getAppVersion();

  function openLink(url: string): void {
    openURL(url).catch(() =>
      snackbar.show({ tone: "danger", title: translate("legal.about.linkFailed"), detail: url }),
    );
  }

  return (
    <Screen title={translate("legal.about.title")} onBack={router.back}>
      <View style={styles.identity}>
        <AppLogo size={84} />
        <Text variant="title" style={styles.name}>
          {translate("legal.about.appName")}
        </Text>
        <Text color="textSecondary" align="center">
          {translate("legal.about.tagline")}
        </Text>
        {version !== null && (
          <Text variant="caption" color="textMuted">
            {translate("legal.about.version", { version })}
          </Text>
        )}
      </View>
      <SectionHeader title={translate("legal.about.legal")} />
      <Card>
        <Row
          title={translate("legal.privacy.title")}
          leading={<IconTile icon={ShieldCheck} />}
          hasChevron
          onPress={() => router.navigate("/privacy")}
        />
        <Row
          title={translate("legal.terms.title")}
          leading={<IconTile icon={FileText} />}
          hasChevron
          onPress={() => router.navigate("/terms")}
        />
      </Card>
      <SectionHeader title={translate("legal.about.credits")} />
      <Card>
        {CREDITS.map(({ key, url }) => (
          <Row
            key={key}
            title={translate(`legal.credits.${key}.title`)}
            subtitle={translate(`legal.credits.${key}.body`)}
            trailing={<ArrowUpRight size={18} color={colors.textMuted} />}
            onPress={() => openLink(url)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.lg },
  name: { marginTop: SPACING.sm },
});
