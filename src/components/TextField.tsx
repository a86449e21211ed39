import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { countCodePoints } from "@/lib/text";
import { createStyles } from "@/theme/createStyles";

import { Field, type FieldProps } from "./Field";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps = Omit<TextInputProps, "style"> &
  Pick<FieldProps, "label" | "error" | "hint" | "style"> & {
    /** In code points. Shows a counter near the limit; validation stays with the form. */
    characterLimit?: number;
    /** A control inside the frame, after the text. */
    trailing?: ReactNode;
  };

const COUNTER_THRESHOLD = 0.8;

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value ?? "");
  const counter = characterLimit !== undefined &&
    characterCount >= characterLimit * COUNTER_THRESHOLD && (
      <Text
        variant="caption"
        color={characterCount > characterLimit ? "danger" : "textMuted"}
        isTabular
      >
        {`${characterCount}/${characterLimit}`}
      </Text>
    );

  return (
    <Field label={label} error={error} hint={hint} accessory={counter} style={style}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  input: { flex: 1, minWidth: 0, paddingHorizontal: 14, paddingVertical: spacing.md },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  singleLine: { minHeight: 46, fontSize: 17 },
  multiline: { minHeight: 112, maxHeight: 200, lineHeight: 22, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
