import { useEffect } from "react";
import { shallow } from "zustand/shallow";

import type { DraftPin } from "@/state/createMapStore";
import { useRuntime } from "@/state/useRuntime";

function isSameDraftPin(first: DraftPin | null, second: DraftPin | null): boolean {
  return (
    first?.visibleHeight === second?.visibleHeight &&
    shallow(first?.coordinate, second?.coordinate) &&
    shallow(first?.listIds, second?.listIds)
  );
}

/** Shows `draftPin` on the main map, above the caller's sheet, while the caller is mounted. */
export function useDraftPin(draftPin: DraftPin | null): void {
  const { map } = useRuntime().stores;

  useEffect(() => {
    if (!isSameDraftPin(map.getState().draftPin, draftPin)) map.setState({ draftPin });
  }, [map, draftPin]);

  useEffect(() => () => map.setState({ draftPin: null }), [map]);
}
