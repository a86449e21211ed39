import { useCallback, useEffect, useState } from "react";

import type { PhotoPermission } from "@/services/PhotoLibrary";
import { useRuntime } from "@/state/useRuntime";

type PermissionStatus = PhotoPermission | "checking" | "failed";

interface PhotoPermissionControls {
  status: PermissionStatus;
  checkPermission(): void;
  requestPermission(): void;
}

/** Checks again whenever the app returns to the foreground, such as from the system's Settings. */
export function usePhotoPermission(): PhotoPermissionControls {
  const { photoLibrary, lifecycle } = useRuntime().services;
  const [status, setStatus] = useState<PermissionStatus>("checking");

  const checkPermission = useCallback(() => {
    photoLibrary.getPermission().then(setStatus, () => setStatus("failed"));
  }, [photoLibrary]);

  useEffect(() => {
    checkPermission();
    return lifecycle.subscribeToForeground(checkPermission);
  }, [checkPermission, lifecycle]);

  function requestPermission(): void {
    photoLibrary.requestPermission().then(setStatus, () => setStatus("failed"));
  }

  return { status, checkPermission, requestPermission };
}
