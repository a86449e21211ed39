import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

type SearchFieldProps = {
  /** Also the spoken name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Search size={18} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon={CircleX}
          label={translate("common.clear")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: spacing.sm },
}));
