import { router } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import type { SupportFormValues } from "@/features/settings/supportFormSchema";
import { translate } from "@/locales/translate";

import { SupportForm } from "./SupportForm";

export function SupportScreen(): ReactElement {
  const [sentValues, setSentValues] = useState<SupportFormValues>();
  if (!sentValues) return <SupportForm onSent={setSentValues} />;

  const { email } = sentValues;
  return (
    <Screen title={translate("support.title")} onBack={router.back}>
      <EmptyState
        icon={MailCheck}
        title={translate("support.sent.title")}
        message={translate(email ? "support.sent.withReply" : "support.sent.withoutReply", {
          email,
        })}
        action={{ label: translate("common.done"), onPress: router.back }}
      />
    </Screen>
  );
}
