import Move from "lucide-react-native/icons/move";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { FloatingPill } from "@/components/FloatingPill";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import type { Place } from "@/db/records";
import { useAddressLookup, type AddressLookup } from "@/features/geocoding/useAddressLookup";
import { JournalMap } from "@/features/map/JournalMap";
import type { Coordinate } from "@/lib/coordinates";
import { playSelectionHaptic } from "@/lib/haptics";
import { getWorldSize, projectCoordinate, unprojectPoint } from "@/lib/mercator";
import { translate } from "@/locales/translate";
import type { MapCamera, MapHandle } from "@/services/MapComponents";
import { DURATIONS_MS, SPACING } from "@/theme/tokens";

import { AddressLine } from "./AddressLine";
import { PickerPin } from "./PickerPin";

type PositionPickerProps = {
  /** Its centre is the pin's position. */
  initialCamera: MapCamera;
  listIds: readonly string[];
  savedPlace?: Place;
  /** Shown above the buttons, such as a failed write. */
  notice?: ReactNode;
  onConfirm: (coordinate: Coordinate, lookup: AddressLookup) => void;
  onCancel: () => void;
};

// A camera rests on whole pixels, so it never reports exactly the coordinate it was given.
const CAMERA_TOLERANCE_POINTS = 1.5;

/** A full-screen map that stays centred on the pin, which the user moves by drag, tap or pan. */
export function PositionPicker({
  initialCamera,
  listIds,
  savedPlace,
  notice,
  onConfirm,
  onCancel,
}: PositionPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [coordinate, setCoordinate] = useState(initialCamera.center);
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const lookup = useAddressLookup(coordinate, savedPlace);

  function movePin({ latitude, longitude }: Coordinate): void {
    const center = { latitude, longitude };
    playSelectionHaptic();
    setCoordinate(center);
    mapRef.current?.animateCamera({ center }, { duration: DURATIONS_MS.slow });
  }

  function movePinBy(offset: { x: number; y: number }): void {
    const { x, y } = projectCoordinate(coordinate);
    const worldSize = getWorldSize(zoom);
    movePin(unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize }));
  }

  function followCamera(camera: MapCamera): void {
    setZoom(camera.zoom);
    setCoordinate((current) => (isAtCenter(current, camera) ? current : camera.center));
  }

  const footer = (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {translate("placeSheet.picker.title")}
        </Text>
        <AddressLine coordinate={coordinate} lookup={lookup} onCoordinateChange={movePin} />
      </View>
      {notice}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={translate("common.cancel")}
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label={translate("placeSheet.picker.confirm")}
          onPress={() => onConfirm(coordinate, lookup)}
          style={styles.action}
        />
      </View>
    </>
  );

  // A native modal on Android is outside the app's root view, so gestures need their own.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onCancel}>
      <Screen isEdgeToEdge isScrollable={false} footer={footer}>
        <JournalMap
          ref={mapRef}
          testID="picker-map"
          initialCamera={initialCamera}
          onPress={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
          onCameraIdle={followCamera}
          style={StyleSheet.absoluteFill}
        />
        <PickerPin listIds={listIds} onDrop={movePinBy} />
        <FloatingPill
          icon={Move}
          label={translate("placeSheet.picker.hint")}
          style={[styles.hint, { marginTop: insets.top + SPACING.xs }]}
        />
      </Screen>
    </GestureHandlerRootView>
  );
}

function isAtCenter(coordinate: Coordinate, { center, zoom }: MapCamera): boolean {
  const from = projectCoordinate(coordinate);
  const to = projectCoordinate(center);
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(zoom) < CAMERA_TOLERANCE_POINTS;
}

const styles = StyleSheet.create({
  hint: { alignSelf: "center" },
  summary: { paddingTop: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  action: { flexGrow: 1, minWidth: "45%" },
});
