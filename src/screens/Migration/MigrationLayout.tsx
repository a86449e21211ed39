import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "@/components/AppLogo";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { SPACING } from "@/theme/tokens";

interface MigrationLayoutProps {
  title: string;
  message?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

export function MigrationLayout(props: MigrationLayoutProps): ReactElement {
  const { title, message, footer, children } = props;
  useAnnouncement(title);

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.logo}>
        <AppLogo />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      <View style={styles.details}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.sm, paddingTop: SPACING.xxl },
  logo: { alignItems: "center", marginBottom: SPACING.lg },
  title: { paddingHorizontal: SPACING.lg },
  details: { gap: SPACING.sm, marginTop: SPACING.xl },
});
