import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { TaskFailure } from "./TaskFailure";
import { TaskProgress } from "./TaskProgress";
import type { DocumentShare, ShareState } from "./useDocumentShare";

interface ShareStatusProps extends DocumentShare {
  state: ShareState;
  textKey: "dataExport" | "backup.create";
}

export function ShareStatus(props: ShareStatusProps): ReactElement {
  const { state, textKey, start, share, dismiss } = props;
  const title = translate(`${textKey}.${state.status}`);

  if (state.status === "writing") {
    return <TaskProgress title={title} progress={state.progress} onCancel={dismiss} />;
  }
  if (state.status === "failed") {
    return <TaskFailure title={title} error={state.error} onRetry={start} onCancel={dismiss} />;
  }
  return (
    <EmptyState
      icon={Check}
      title={title}
      message={translate("documents.readyMessage")}
      action={{ label: translate("common.done"), onPress: dismiss }}
      secondaryAction={{
        label: translate("documents.shareAgain"),
        icon: Share,
        onPress: () => share(state.document),
      }}
      style={styles.ready}
    >
      <Card style={styles.file}>
        <Row
          emphasis="strong"
          title={state.document.fileName}
          subtitle={formatFileSize(state.document.byteCount)}
          leading={<IconTile icon={FileText} size={40} tone="neutral" />}
        />
      </Card>
    </EmptyState>
  );
}

function formatFileSize(byteCount: number): string {
  return byteCount < 1e6
    ? translate("documents.kilobytes", { size: Math.ceil(byteCount / 1e3) })
    : translate("documents.megabytes", { size: (byteCount / 1e6).toFixed(1) });
}

const styles = StyleSheet.create({
  ready: { paddingHorizontal: 0 },
  file: { alignSelf: "stretch", marginTop: SPACING.lg },
});
