import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { MaxFontScaleContext, Text } from "./Text";

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A third choice, between confirming and cancelling. */
  alternative?: { label: string; onPress: () => void };
  onConfirm: () => void;
  /** Also called for the backdrop and Android's back button. */
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = translate("common.cancel"),
  isDestructive = false,
  isLoading = false,
  alternative,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;

  function cancelIfIdle(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay label={title} placement="center" onDismiss={cancelIfIdle}>
      <View role="alertdialog" aria-label={title} testID="confirm-dialog" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {!!message && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </ScrollView>
        <View style={styles.actions}>
          <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {alternative && <Button variant="secondary" isDisabled={isLoading} {...alternative} />}
            <Button
              variant={alternative ? "text" : "secondary"}
              label={cancelLabel}
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </MaxFontScaleContext>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  dialog: {
    width: "100%",
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  actions: { gap: spacing.sm, padding: spacing.xl },
}));
