import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";

import { EmptyState, type EmptyStateProps } from "@/components/EmptyState";
import { translate } from "@/locales/translate";

export function ListNotFound({ action }: Pick<EmptyStateProps, "action">): ReactElement {
  return (
    <EmptyState
      icon={Layers}
      tone="neutral"
      title={translate("lists.notFound.title")}
      message={translate("lists.notFound.message")}
      action={action}
    />
  );
}
