import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { translate } from "@/locales/translate";

export function ImportLayout(props: ComponentProps<typeof Screen>): ReactElement {
  return <Screen title={translate("photos.title")} onClose={router.back} {...props} />;
}
