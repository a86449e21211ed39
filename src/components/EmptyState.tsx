import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Button } from "./Button";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

type EmptyStateAction = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLoading?: boolean;
};

export type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shows a spinner instead of `icon`. */
  isLoading?: boolean;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Shown between the message and the actions. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  title,
  message,
  icon: Icon,
  tone = "info",
  isLoading = false,
  action,
  secondaryAction,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.container, style]}>
      {(isLoading || Icon) && (
        <View aria-hidden style={[styles.halo, { borderColor: colors[background] }]}>
          <View style={[styles.circle, { backgroundColor: colors[background] }]}>
            {isLoading ? (
              <ActivityIndicator color={colors[foreground]} />
            ) : (
              Icon && <Icon size={30} strokeWidth={1.8} color={colors[foreground]} />
            )}
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  halo: { marginBottom: SPACING.sm, padding: 7, borderWidth: 1.5, borderRadius: RADII.pill },
  circle: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  text: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: "100%", marginTop: SPACING.lg, gap: SPACING.xs },
});
