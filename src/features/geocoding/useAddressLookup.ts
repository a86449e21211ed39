import { useEffect, useState } from "react";

import type { ReverseGeocodeResult } from "@/api/createGeocodingApi";
import type { PlaceChanges } from "@/db/createPlaceRepository";
import type { Place } from "@/db/records";
import { isSameCoordinate, type Coordinate } from "@/lib/coordinates";
import { useIsOnline } from "@/state/useIsOnline";
import { useRuntime } from "@/state/useRuntime";

export type AddressLookup =
  | { status: "loading" | "offline" | "unavailable" }
  | { status: "resolved"; result: ReverseGeocodeResult };

/** Looks up the address of `coordinate`, unless `savedPlace` is there and already has one. */
export function useAddressLookup(coordinate: Coordinate, savedPlace?: Place): AddressLookup {
  const { geocodingApi } = useRuntime().services;
  const isOnline = useIsOnline();
  const [reply, setReply] = useState<{ coordinate: Coordinate; lookup: AddressLookup }>();
  const { latitude, longitude } = coordinate;

  const repliedLookup =
    reply && isSameCoordinate(reply.coordinate, coordinate) ? reply.lookup : null;
  const knownLookup = readSavedAddress(savedPlace, coordinate) ?? repliedLookup;
  const isResolved = knownLookup?.status === "resolved";

  useEffect(() => {
    if (isResolved || !isOnline) return;
    let isCurrent = true;
    const storeReply = (lookup: AddressLookup) => {
      if (isCurrent) setReply({ coordinate: { latitude, longitude }, lookup });
    };
    geocodingApi.reverseGeocode({ latitude, longitude }).then(
      (result) => storeReply({ status: "resolved", result }),
      () => storeReply({ status: "unavailable" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [geocodingApi, latitude, longitude, isOnline, isResolved]);

  if (!isResolved && !isOnline) return { status: "offline" };
  return knownLookup ?? { status: "loading" };
}

/** Returns the fields that store a resolved `lookup`. Without them a place is left to the queue. */
export function toAddressFields(lookup: AddressLookup): PlaceChanges {
  return lookup.status === "resolved" ? { ...lookup.result, geocodeState: "done" } : {};
}

function readSavedAddress(place: Place | undefined, coordinate: Coordinate): AddressLookup | null {
  if (place?.geocodeState !== "done" || !isSameCoordinate(place, coordinate)) return null;
  const { address, city, countryCode } = place;
  return { status: "resolved", result: { address, city, countryCode } };
}
