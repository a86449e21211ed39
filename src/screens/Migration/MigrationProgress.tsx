import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { Progress } from "@/lib/useTask";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { MigrationLayout } from "./MigrationLayout";

export function MigrationProgress({ completedCount, totalCount }: Progress): ReactElement {
  const title = translate("migration.running.title");
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <MigrationLayout title={title} message={translate("migration.running.message")}>
      <ProgressBar progress={completedCount / totalCount} label={title} style={styles.bar} />
      <Text color="textMuted" align="center" isTabular>
        {translate("migration.running.progress", {
          completed: completedCount,
          total: totalCount,
        })}
      </Text>
    </MigrationLayout>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: SPACING.xl } });
