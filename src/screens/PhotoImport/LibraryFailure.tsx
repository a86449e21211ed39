import type { ReactElement } from "react";

import { ErrorState } from "@/components/ErrorState";
import { translate } from "@/locales/translate";

import { ImportLayout } from "./ImportLayout";

export function LibraryFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ImportLayout isScrollable={false}>
      <ErrorState
        title={translate("photos.failure.title")}
        message={translate("photos.failure.message")}
        onRetry={onRetry}
      />
    </ImportLayout>
  );
}
