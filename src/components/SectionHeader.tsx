import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SectionHeaderProps = {
  title: string;
  action?: { label: string; onPress: () => void; "aria-label"?: string };
  style?: StyleProp<ViewStyle>;
};

/** Includes the space above and below it. */
export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable
          aria-label={action["aria-label"]}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, flexDirection: "row", alignItems: "flex-end", paddingHorizontal: 2 },
  title: { flex: 1, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "flex-end",
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
