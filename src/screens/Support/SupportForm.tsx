import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { getAppVersion } from "@/features/settings/getAppVersion";
import {
  MAX_MESSAGE_LENGTH,
  supportFormSchema,
  type SupportFormValues,
} from "@/features/settings/supportFormSchema";
import { playSaveHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";

export function SupportForm({
  onSent,
}: {
  onSent: (values: SupportFormValues) => void;
}): ReactElement {
  const { supportApi } = useRuntime().services;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(supportFormSchema),
    defaultValues: { message: "", email: "" },
  });
  const { errors, isSubmitting, dirtyFields } = formState;

  async function sendMessage(values: SupportFormValues): Promise<void> {
    try {
      await supportApi.sendMessage({
        message: values.message,
        email: values.email || null,
        appVersion: getAppVersion(),
      });
      playSaveHaptic();
      onSent(values);
    } catch (error) {
      const cause = hasErrorCode(error, "rate_limited") ? "rateLimited" : "unreachable";
      setError("root", { message: translate(`support.failed.${cause}`) });
    }
  }

  const footer = (
    <>
      {errors.root?.message && (
        <Banner
          tone="danger"
          title={translate("support.failed.title")}
          message={errors.root.message}
        />
      )}
      <Button
        label={translate(isSubmitting ? "support.sending" : "support.send")}
        isLoading={isSubmitting}
        onPress={handleSubmit(sendMessage)}
      />
    </>
  );

  return (
    <Screen
      title={translate("support.title")}
      onBack={router.back}
      footer={footer}
      contentStyle={styles.content}
    >
      <Text color="textSecondary">{translate("support.introduction")}</Text>
      <Controller
        control={control}
        name="message"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate("support.message")}
            placeholder={translate("support.messagePlaceholder")}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            characterLimit={MAX_MESSAGE_LENGTH}
            readOnly={isSubmitting}
            multiline
          />
        )}
      />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate("support.email")}
            placeholder={translate("support.emailPlaceholder")}
            hint={translate("support.emailHint")}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            readOnly={isSubmitting}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      />
      <Text variant="caption" color="textMuted">
        {translate("support.disclosure")}
      </Text>
      <DiscardGuard
        isEnabled={dirtyFields.message === true}
        title={translate("support.discard.title")}
        message={translate("support.discard.message")}
        confirmLabel={translate("support.discard.confirm")}
        cancelLabel={translate("support.discard.cancel")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl, paddingTop: SPACING.sm } });
