import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { SPACING } from "@/theme/tokens";

interface ImportMessageProps {
  picture: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

/** The centred body of the steps before and after the picker. */
export function ImportMessage({
  picture,
  title,
  message,
  children,
}: ImportMessageProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.body}>
      {picture}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", gap: SPACING.xxl, paddingTop: SPACING.md },
  texts: { gap: SPACING.sm },
  details: { gap: SPACING.md },
});
