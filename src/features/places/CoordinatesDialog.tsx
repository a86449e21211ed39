import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { z } from "zod";

import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { formatDegrees, type Coordinate } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import { SPACING } from "@/theme/tokens";

import { FormDialog } from "./FormDialog";
import { parseCoordinatePair, parseDegrees } from "./parseCoordinates";
import { coordinateSchema } from "./placeFieldSchemas";

type CoordinatesDialogProps = {
  coordinate: Coordinate;
  onConfirm: (coordinate: Coordinate) => void;
  onCancel: () => void;
};

const AXES = ["latitude", "longitude"] as const;
const MAX_TEXT_LENGTH = 100;
const MIN_FIELD_WIDTH = 120;
// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const typedCoordinateSchema = z
  .object({ latitude: z.string(), longitude: z.string() })
  .transform(
    ({ latitude, longitude }) =>
      parseCoordinatePair(latitude) ??
      parseCoordinatePair(longitude) ?? {
        latitude: parseDegrees(latitude, "latitude") ?? NaN,
        longitude: parseDegrees(longitude, "longitude") ?? NaN,
      },
  )
  .pipe(coordinateSchema);

export function CoordinatesDialog({
  coordinate,
  onConfirm,
  onCancel,
}: CoordinatesDialogProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(typedCoordinateSchema),
    defaultValues: formatAxes(coordinate),
  });
  const submit = () => void handleSubmit((typedCoordinate) => onConfirm(typedCoordinate))();

  // `autoFocus` runs too early: Overlay dismisses the keyboard when it mounts.
  useEffect(() => setFocus("latitude"), [setFocus]);

  return (
    <FormDialog
      title={translate("placeSheet.coordinates.title")}
      onConfirm={submit}
      onCancel={onCancel}
    >
      <Text color="textSecondary">{translate("placeSheet.coordinates.hint")}</Text>
      <View style={styles.fields}>
        {AXES.map((axis) => (
          <Controller
            key={axis}
            control={control}
            name={axis}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={translate(`placeSheet.coordinates.${axis}`)}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={(text) => {
                  // A pair that is still being typed stays in its field until it is submitted.
                  const isKeystroke = text.slice(0, -1) === field.value;
                  const pastedPair = isKeystroke ? null : parseCoordinatePair(text);
                  if (pastedPair) reset(formatAxes(pastedPair));
                  else field.onChange(text);
                }}
                onSubmitEditing={axis === "latitude" ? () => setFocus("longitude") : submit}
                submitBehavior="submit"
                returnKeyType={axis === "latitude" ? "next" : "done"}
                keyboardType={KEYBOARD_TYPE}
                maxLength={MAX_TEXT_LENGTH}
                autoCorrect={false}
                selectTextOnFocus
                style={{ flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale }}
              />
            )}
          />
        ))}
      </View>
    </FormDialog>
  );
}

function formatAxes({ latitude, longitude }: Coordinate): Record<keyof Coordinate, string> {
  return { latitude: formatDegrees(latitude), longitude: formatDegrees(longitude) };
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md, marginTop: SPACING.xs },
});
