import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { createEditDraft, findUnsavedDraft } from "@/features/places/placeDraft";
import { usePlace } from "@/features/places/usePlace";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { PlaceSheet } from "./PlaceSheet";
import { UnavailableSheet } from "./UnavailableSheet";

export function EditPlaceScreen(): ReactElement {
  const runtime = useRuntime();
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  const [draft] = useState(
    () => findUnsavedDraft(runtime.stores) ?? (place && createEditDraft(runtime, place)),
  );

  if (draft) return <PlaceSheet draft={draft} />;
  return <UnavailableSheet title={translate("placeSheet.editTitle")} reason="notFound" />;
}
