import { router } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

import { UnavailablePlace } from "./UnavailablePlace";

export function PlaceNotFound(): ReactElement {
  return (
    <Screen onBack={router.back}>
      <UnavailablePlace reason="notFound" />
    </Screen>
  );
}
