import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import { useMemo, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useAnnouncement } from "@/components/useAnnouncement";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { describeFailure } from "./describeFailure";

interface TaskFailureProps {
  title: string;
  error: unknown;
  retryLabel?: string;
  onRetry(): void;
  onCancel(): void;
}

export function TaskFailure({
  title,
  error,
  retryLabel = translate("common.retry"),
  onRetry,
  onCancel,
}: TaskFailureProps): ReactElement {
  const { files } = useRuntime().services;
  const message = useMemo(() => describeFailure(files, error), [files, error]);
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon={FileExclamationPoint}
      tone="danger"
      title={title}
      message={message}
      action={{ label: retryLabel, onPress: onRetry }}
      secondaryAction={{ label: translate("common.cancel"), onPress: onCancel }}
    />
  );
}
