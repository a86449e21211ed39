import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { Sheet } from "@/components/Sheet";
import { UnavailablePlace } from "@/features/places/UnavailablePlace";

type UnavailableSheetProps = ComponentProps<typeof UnavailablePlace> & { title: string };

export function UnavailableSheet({ title, reason }: UnavailableSheetProps): ReactElement {
  return (
    <Sheet title={title} onRequestClose={() => router.back()}>
      <UnavailablePlace reason={reason} />
    </Sheet>
  );
}
