import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { translate } from "@/locales/translate";

export function WriteFailureBanner({ title }: { title: string }): ReactElement {
  return (
    <Banner tone="danger" title={title} message={translate("placeSheet.errors.writeMessage")} />
  );
}
