import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

type LegalPageProps = { page: "privacy" | "terms"; children: ReactNode };

export function LegalPage({ page, children }: LegalPageProps): ReactElement {
  return (
    <Screen
      title={translate(`legal.${page}.title`)}
      onClose={router.back}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {translate(`legal.${page}.headline`)}
        </Text>
        <Text color="textSecondary">{translate(`legal.${page}.summary`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  introduction: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
