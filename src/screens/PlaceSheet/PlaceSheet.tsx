import { router } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { FormProvider, useController, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Sheet } from "@/components/Sheet";
import { useSnackbar } from "@/components/useSnackbar";
import { useAddressLookup } from "@/features/geocoding/useAddressLookup";
import type { MapCamera } from "@/services/MapComponents";
import { discardPhoto } from "@/features/photos/discardPhoto";
import { AddressLine } from "@/features/places/AddressLine";
import { hasChanges, updateDraftState } from "@/features/places/placeDraft";
import { PositionPicker } from "@/features/places/PositionPicker";
import { usePlace } from "@/features/places/usePlace";
import { usePlaceSheetOffset } from "@/features/places/usePlaceSheetOffset";
import { WriteFailureBanner } from "@/features/places/WriteFailureBanner";
import { translate } from "@/locales/translate";
import type { PlaceDraft } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";

import { NearbyPlaceNotice } from "./NearbyPlaceNotice";
import { PlaceFields } from "./PlaceFields";
import { SmallMap } from "./SmallMap";
import { usePlaceForm } from "./usePlaceForm";
import { useSavePlace } from "./useSavePlace";

/** The New Place and Edit Place sheet. `draft` must keep its identity while the sheet is open. */
export function PlaceSheet({ draft }: { draft: PlaceDraft }): ReactElement {
  const runtime = useRuntime();
  const snackbar = useSnackbar();
  const topOffset = usePlaceSheetOffset();
  const mode = draft.placeId === null ? "new" : "edit";
  const savedPlace = usePlace(draft.placeId ?? "");

  const form = usePlaceForm(draft);
  const { field: coordinate } = useController({ control: form.control, name: "coordinate" });
  const listIds = useWatch({ control: form.control, name: "listIds" });
  const lookup = useAddressLookup(coordinate.value, savedPlace);
  const { savePlace, hasFailed } = useSavePlace(closeSheet);

  const [dialog, setDialog] = useState<"discard" | "revive" | null>(null);
  const [expandedCamera, setExpandedCamera] = useState<MapCamera | null>(null);
  const [isMapTouched, setIsMapTouched] = useState(false);
  const [isPhotoLoading, setIsPhotoLoading] = useState(false);
  const isClosedRef = useRef(false);

  // The previous place's Undo would replace this draft.
  useEffect(() => snackbar.dismiss(), [snackbar]);

  function closeSheet(): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    Keyboard.dismiss();
    updateDraftState(runtime.stores, { draft: null });
    router.back();
  }

  function discardDraft(): void {
    setDialog(null);
    closeSheet();
    discardPhoto(runtime, form.getValues("photo"));
  }

  function requestClose(): boolean {
    if (expandedCamera) setExpandedCamera(null);
    else if (hasChanges({ ...draft, values: form.getValues() })) setDialog("discard");
    else closeSheet();
    return isClosedRef.current;
  }

  function submitForm({ canRevive }: { canRevive: boolean }): void {
    setDialog(null);
    void form.handleSubmit(async (values) => {
      if (mode === "edit" && !savedPlace && !canRevive) setDialog("revive");
      else await savePlace({ ...draft, values }, lookup);
    })();
  }

  const footer = (
    <>
      {hasFailed && <WriteFailureBanner title={translate("placeSheet.errors.saveTitle")} />}
      <Button
        label={translate("placeSheet.save")}
        isDisabled={isPhotoLoading}
        onPress={() => submitForm({ canRevive: false })}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <View collapsable={false} aria-hidden={expandedCamera !== null} style={styles.fill}>
        <Sheet
          title={translate(`placeSheet.${mode}Title`)}
          topOffset={topOffset}
          isBackdropDimmed={mode === "edit"}
          isScrollEnabled={!isMapTouched}
          onRequestClose={requestClose}
          footer={footer}
        >
          <SmallMap
            coordinate={coordinate.value}
            listIds={listIds}
            isSavedPlace={mode === "edit"}
            onCoordinateChange={coordinate.onChange}
            onTouchChange={setIsMapTouched}
            onExpand={setExpandedCamera}
          />
          <AddressLine
            coordinate={coordinate.value}
            lookup={lookup}
            onCoordinateChange={coordinate.onChange}
          />
          <NearbyPlaceNotice coordinate={coordinate.value} editedPlaceId={draft.placeId} />
          <PlaceFields
            city={lookup.status === "resolved" ? lookup.result.city : null}
            isNewPlace={mode === "new"}
            onPhotoLoadingChange={setIsPhotoLoading}
          />
        </Sheet>
      </View>
      {expandedCamera && (
        <PositionPicker
          initialCamera={expandedCamera}
          listIds={listIds}
          savedPlace={savedPlace}
          onConfirm={(pickedCoordinate) => {
            coordinate.onChange(pickedCoordinate);
            setExpandedCamera(null);
          }}
          onCancel={() => setExpandedCamera(null)}
        />
      )}
      <ConfirmDialog
        isVisible={dialog === "discard"}
        isDestructive
        title={translate(`placeSheet.discard.${mode}Title`)}
        message={translate("placeSheet.discard.message")}
        confirmLabel={translate(`placeSheet.discard.${mode}Confirm`)}
        cancelLabel={translate("placeSheet.discard.cancel")}
        onConfirm={discardDraft}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        isVisible={dialog === "revive"}
        title={translate("placeSheet.revive.title")}
        message={translate("placeSheet.revive.message")}
        confirmLabel={translate("placeSheet.revive.confirm")}
        onConfirm={() => submitForm({ canRevive: true })}
        onCancel={() => setDialog(null)}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
