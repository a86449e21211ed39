import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Overlay } from "@/components/Overlay";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

type FormDialogProps = {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
};

/** A dialog that holds inputs and stays above the keyboard. */
export function FormDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: FormDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const marginBottom = Math.max(0, keyboardHeight - insets.bottom);

  return (
    <Overlay label={title} placement="center" onDismiss={onCancel}>
      <View role="dialog" aria-label={title} style={[styles.dialog, { marginBottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button variant="text" label={translate("common.cancel")} onPress={onCancel} />
          <Button isCompact label={translate("common.done")} onPress={onConfirm} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  dialog: {
    width: "100%",
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
