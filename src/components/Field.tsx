import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SPACING } from "@/theme/tokens";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as a character counter. */
  accessory?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The label above a form control and the error or hint below it. */
export function Field({
  label,
  error,
  hint,
  accessory,
  children,
  style,
}: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.header, styles.inset]}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {!!error && (
        <Text role="alert" variant="caption" color="danger" style={styles.inset}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  inset: { paddingHorizontal: 2 },
});
