import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { ImportFlow } from "./ImportFlow";
import { ImportLayout } from "./ImportLayout";
import { LibraryFailure } from "./LibraryFailure";
import { PermissionRequest } from "./PermissionRequest";
import { usePhotoPermission } from "./usePhotoPermission";

export function PhotoImportScreen(): ReactElement {
  const { photoLibrary } = useRuntime().services;
  const { status, checkPermission, requestPermission } = usePhotoPermission();

  switch (status) {
    case "checking":
      return <ImportLayout>{null}</ImportLayout>;
    case "failed":
      return <LibraryFailure onRetry={checkPermission} />;
    case "undetermined":
      return <PermissionRequest onContinue={requestPermission} />;
    case "denied":
      return (
        <ImportLayout>
          <EmptyState
            icon={ImageOff}
            tone="warning"
            title={translate("photos.denied.title")}
            message={translate("photos.denied.message")}
            action={{
              label: translate("photos.denied.action"),
              onPress: () => void photoLibrary.openSettings(),
            }}
          />
        </ImportLayout>
      );
    case "granted":
    case "limited":
      return <ImportFlow isLimited={status === "limited"} onAccessChange={checkPermission} />;
  }
}
