import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";

import { CONDITION_APPEARANCES } from "./conditionAppearances";
import { useLastSyncLabel } from "./useLastSyncLabel";
import { useSyncSummary } from "./useSyncSummary";

export function SyncStatusRow(): ReactElement {
  const { session, condition, headline } = useSyncSummary();
  const time = useLastSyncLabel();
  const isUpToDate = condition === "synced" || condition === "syncing";
  const isBehind = session === "signedIn" && !isUpToDate;

  return (
    <Row
      title={headline}
      subtitle={isBehind ? translate("sync.lastSyncWithTime", { time }) : undefined}
      value={isUpToDate ? time : undefined}
      leading={<IconTile {...CONDITION_APPEARANCES[condition]} />}
      hasChevron
      onPress={() => router.navigate("/sync")}
    />
  );
}
