import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { z } from "zod";

import { createNewDraft, findUnsavedDraft } from "@/features/places/placeDraft";
import { coordinateSchema } from "@/features/places/placeFieldSchemas";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

import { PlaceSheet } from "./PlaceSheet";
import { UnavailableSheet } from "./UnavailableSheet";

const degreesParameterSchema = z.string().trim().min(1).transform(Number);
const parametersSchema = z
  .object({ latitude: degreesParameterSchema, longitude: degreesParameterSchema })
  .pipe(coordinateSchema);

export function NewPlaceScreen(): ReactElement {
  const runtime = useRuntime();
  const coordinate = parametersSchema.safeParse(useLocalSearchParams()).data;
  const [draft] = useState(
    () => findUnsavedDraft(runtime.stores) ?? (coordinate && createNewDraft(runtime, coordinate)),
  );

  if (draft) return <PlaceSheet draft={draft} />;
  return <UnavailableSheet title={translate("placeSheet.newTitle")} reason="invalidLink" />;
}
