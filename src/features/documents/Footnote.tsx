import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { SPACING } from "@/theme/tokens";

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: SPACING.md, paddingHorizontal: 2 } });
