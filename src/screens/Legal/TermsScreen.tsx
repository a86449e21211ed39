import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { FREE_LIMITS } from "@/features/premium/freeLimits";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { LegalPage } from "./LegalPage";

const CLAUSES = ["ownership", "freePlan", "premium", "lapse", "maps", "warranty"] as const;

export function TermsScreen(): ReactElement {
  return (
    <LegalPage page="terms">
      {CLAUSES.map((key) => (
        <View key={key} style={styles.clause}>
          <Text role="heading" variant="headline">
            {translate(`legal.terms.${key}.title`)}
          </Text>
          <Text color="textSecondary">{translate(`legal.terms.${key}.body`, FREE_LIMITS)}</Text>
        </View>
      ))}
    </LegalPage>
  );
}

const styles = StyleSheet.create({ clause: { gap: SPACING.xs, marginBottom: SPACING.sm } });
