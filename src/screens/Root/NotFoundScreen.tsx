import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { translate } from "@/locales/translate";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={translate("shell.notFound.title")}
        message={translate("shell.notFound.message")}
        action={{ label: translate("shell.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
