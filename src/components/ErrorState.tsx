import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";

import { EmptyState, type EmptyStateProps } from "./EmptyState";

type ErrorStateProps = Pick<EmptyStateProps, "title" | "message" | "secondaryAction"> & {
  onRetry: () => void;
};

/** Fills its parent and needs no provider or navigator, so an error boundary can render it. */
export function ErrorState({ onRetry, ...props }: ErrorStateProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        {...props}
        icon={TriangleAlert}
        tone="danger"
        action={{ label: translate("common.retry"), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
}));
