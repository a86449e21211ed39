import { useCallback, useEffect, useState } from "react";

import type { LibraryAsset } from "@/services/PhotoLibrary";
import { useRuntime } from "@/state/useRuntime";

// A small first page shows the grid quickly; larger ones then keep the number of queries low.
const FIRST_PAGE_SIZE = 300;
const PAGE_SIZE = 5_000;

interface Listing {
  assets: readonly LibraryAsset[];
  status: "loading" | "complete" | "failed";
}

export interface LibraryAssets extends Listing {
  reload(): void;
}

/** Lists the whole library page by page, and again when it changes. */
export function useLibraryAssets(isLimited: boolean): LibraryAssets {
  const { photoLibrary, lifecycle } = useRuntime().services;
  const [listing, setListing] = useState<Listing>({ assets: [], status: "loading" });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => photoLibrary.subscribeToChanges(reload), [photoLibrary, reload]);

  // Android reports no library change when the user edits a limited selection.
  useEffect(
    () => (isLimited ? lifecycle.subscribeToForeground(reload) : undefined),
    [isLimited, lifecycle, reload],
  );

  useEffect(() => {
    let isCurrent = true;

    async function loadPages(loadedAssets: readonly LibraryAsset[], limit: number): Promise<void> {
      const page = await photoLibrary.listAssets({ offset: loadedAssets.length, limit });
      if (!isCurrent) return;
      const assets = loadedAssets.concat(page);
      if (page.length < limit) return setListing({ assets, status: "complete" });
      // A reload keeps the longer list on screen, so the scroll position survives it.
      setListing((shown) =>
        assets.length > shown.assets.length ? { assets, status: "loading" } : shown,
      );
      await loadPages(assets, PAGE_SIZE);
    }

    loadPages([], FIRST_PAGE_SIZE).catch(() => {
      if (isCurrent) setListing({ assets: [], status: "failed" });
    });
    return () => {
      isCurrent = false;
    };
  }, [photoLibrary, isLimited, reloadCount]);

  return { ...listing, reload };
}
