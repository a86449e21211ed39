import type * as Leaflet from "leaflet";

const LONG_PRESS_MS = 450;
const MOVE_TOLERANCE = 8;

interface PressListeners {
  onPress(latLng: Leaflet.LatLng): void;
  onLongPress(latLng: Leaflet.LatLng): void;
}

/** Reports taps and long presses, by mouse or touch, until `signal` aborts. */
export function listenForPresses(
  map: Leaflet.Map,
  { onPress, onLongPress }: PressListeners,
  signal: AbortSignal,
): void {
  const container = map.getContainer();
  let start: PointerEvent | undefined;
  let timer: number | undefined;
  let hasLongPressed = false;

  function cancelLongPress(): void {
    window.clearTimeout(timer);
  }

  function startLongPress(event: PointerEvent): void {
    cancelLongPress();
    hasLongPressed = false;
    const isOnMarker = (event.target as Element).closest(".leaflet-marker-icon") !== null;
    if (!event.isPrimary || event.button !== 0 || isOnMarker) return;
    start = event;
    timer = window.setTimeout(() => {
      hasLongPressed = true;
      onLongPress(map.mouseEventToLatLng(event));
    }, LONG_PRESS_MS);
  }

  function cancelWhenMoved({ clientX, clientY }: PointerEvent): void {
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > MOVE_TOLERANCE) {
      cancelLongPress();
    }
  }

  // The release of a touch would otherwise click whatever the long press opened under it.
  function suppressClick(event: TouchEvent): void {
    if (hasLongPressed && event.cancelable) event.preventDefault();
  }

  container.addEventListener("pointerdown", startLongPress, { signal });
  container.addEventListener("touchend", suppressClick, { signal });
  container.addEventListener("contextmenu", (event) => event.preventDefault(), { signal });
  window.addEventListener("pointermove", cancelWhenMoved, { signal, capture: true });
  window.addEventListener("pointerup", cancelLongPress, { signal, capture: true });
  window.addEventListener("pointercancel", cancelLongPress, { signal, capture: true });
  signal.addEventListener("abort", cancelLongPress);
  map.on("click", ({ latlng }) => {
    if (!hasLongPressed) onPress(latlng);
  });
}
