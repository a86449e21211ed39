import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { translate } from "@/locales/translate";

/** What a route shows when its parameters name no place or no position. */
export function UnavailablePlace({ reason }: { reason: "notFound" | "invalidLink" }): ReactElement {
  return (
    <EmptyState
      icon={MapPinOff}
      title={translate(`placeSheet.${reason}.title`)}
      message={translate(`placeSheet.${reason}.message`)}
      action={{ label: translate("placeSheet.backToMap"), onPress: () => router.dismissTo("/") }}
    />
  );
}
