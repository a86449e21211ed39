import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { createStyles } from "@/theme/createStyles";
import { FONT_FAMILIES } from "@/theme/fonts";
import { MAX_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** The themed, frameless input inside TextField and SearchField. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
