import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme/createStyles";

/** The mark inside a control that has the role "radio". */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selected]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.surface },
}));
