import { useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";

import { useRuntime } from "@/state/useRuntime";

import { cleanUpPhotos } from "./cleanUpPhotos";

export function PhotosProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();

  // A layout effect runs before the children's effects, which start sync and reopen the draft.
  useLayoutEffect(() => {
    try {
      cleanUpPhotos(runtime);
    } catch {
      // Stray files must not keep the journal from opening. The next launch tries again.
    }
  }, [runtime]);

  return children;
}
