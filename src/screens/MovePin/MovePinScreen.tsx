import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { useSnackbar } from "@/components/useSnackbar";
import type { Place } from "@/db/records";
import { toAddressFields, type AddressLookup } from "@/features/geocoding/useAddressLookup";
import { PositionPicker } from "@/features/places/PositionPicker";
import { UnavailablePlace } from "@/features/places/UnavailablePlace";
import { usePlace } from "@/features/places/usePlace";
import { useUndoAction } from "@/features/places/useUndoAction";
import { WriteFailureBanner } from "@/features/places/WriteFailureBanner";
import { isSameCoordinate, type Coordinate } from "@/lib/coordinates";
import { playSaveHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

const INITIAL_ZOOM = 14;

export function MovePinScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePlace(id);
  if (place) return <PlaceMover place={place} />;

  return (
    <Screen onClose={router.back}>
      <UnavailablePlace reason="notFound" />
    </Screen>
  );
}

function PlaceMover({ place }: { place: Place }): ReactElement {
  const { journal } = useRuntime();
  const snackbar = useSnackbar();
  const createUndoAction = useUndoAction();
  const [hasFailed, setHasFailed] = useState(false);
  const hasLeftRef = useRef(false);
  const { id, latitude, longitude, address, city, countryCode, geocodeState } = place;

  // A second tap during the closing animation would also close the screen below.
  function leaveScreen(): void {
    if (!hasLeftRef.current) router.back();
    hasLeftRef.current = true;
  }

  function movePlace(coordinate: Coordinate, lookup: AddressLookup): void {
    if (isSameCoordinate(coordinate, place)) return leaveScreen();
    try {
      journal.places.update(id, { ...coordinate, ...toAddressFields(lookup) });
    } catch {
      return setHasFailed(true);
    }

    const previousPosition = { latitude, longitude, address, city, countryCode, geocodeState };
    playSaveHaptic();
    leaveScreen();
    snackbar.show({
      title: translate("placeSheet.saved.pinMoved"),
      action: createUndoAction(() => journal.places.update(id, previousPosition)),
    });
  }

  return (
    <PositionPicker
      initialCamera={{ center: { latitude, longitude }, zoom: INITIAL_ZOOM }}
      listIds={place.listIds}
      savedPlace={place}
      notice={hasFailed && <WriteFailureBanner title={translate("placeSheet.errors.moveTitle")} />}
      onConfirm={movePlace}
      onCancel={leaveScreen}
    />
  );
}
