import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACING } from "@/theme/tokens";

type PlaceListHeadingProps = { leading: ReactNode; title: string; subtitle: string };

export function PlaceListHeading({
  leading,
  title,
  subtitle,
}: PlaceListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="left">
          {title}
        </Text>
        <Text color="textMuted" isTabular>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  texts: { flex: 1 },
});
