import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { SyncProgress } from "@/features/sync/SyncContext";
import type { SyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";

import { SyncIllustration } from "./SyncIllustration";

export function SyncHero({ summary }: { summary: SyncSummary }): ReactElement {
  const styles = useStyles();
  const { condition, headline, session } = summary;
  const progress = condition === "syncing" ? summary.progress : null;

  return (
    <View style={styles.hero}>
      <SyncIllustration condition={condition} isLinked={session === "signedIn"} />
      <Text role="heading" variant="title" align="center" style={styles.headline}>
        {headline}
      </Text>
      <View style={styles.detail}>
        <Text color="textSecondary" align="center" isTabular={progress !== null}>
          {describeProgress(progress) ?? translate(`sync.messages.${condition}`)}
        </Text>
        {progress && "totalCount" in progress && (
          <ProgressBar
            label={translate("sync.progress.label")}
            progress={progress.completedCount / progress.totalCount}
            style={styles.progressBar}
          />
        )}
      </View>
    </View>
  );
}

function describeProgress(progress: SyncProgress | null): string | null {
  if (progress === null || progress.phase === "checking") return null;
  return translate(`sync.progress.${progress.phase}`, {
    completed: progress.completedCount,
    total: "totalCount" in progress ? progress.totalCount : 0,
  });
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { paddingBottom: spacing.xs },
  headline: { marginTop: spacing.xl, marginBottom: spacing.sm },
  // Two lines of text, so that the cards below stay still while a run starts and ends.
  detail: { minHeight: 44, gap: spacing.md, paddingHorizontal: spacing.sm },
  progressBar: { marginHorizontal: spacing.xxl },
}));
