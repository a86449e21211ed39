import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import type { Progress } from "@/lib/useTask";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

interface TaskProgressProps {
  title: string;
  progress: Progress;
  onCancel(): void;
}

export function TaskProgress({ title, progress, onCancel }: TaskProgressProps): ReactElement {
  const fraction = Math.min(1, progress.completedCount / Math.max(1, progress.totalCount));
  useAnnouncement(title);
  // Locking the screen suspends the app, and the task with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <EmptyState
      isLoading
      title={title}
      message={translate("documents.keepOpen")}
      secondaryAction={{ label: translate("common.cancel"), onPress: onCancel }}
    >
      <View style={styles.progress}>
        <ProgressBar progress={fraction} label={title} />
        <Text color="textMuted" align="center" isTabular aria-hidden>
          {translate("documents.percentage", { percentage: Math.floor(fraction * 100) })}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.lg },
});
