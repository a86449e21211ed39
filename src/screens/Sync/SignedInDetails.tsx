import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageDown from "lucide-react-native/icons/image-down";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { countMissingThumbnails } from "@/db/countMissingThumbnails";
import { useLastSyncLabel } from "@/features/sync/useLastSyncLabel";
import type { SyncSummary } from "@/features/sync/useSyncSummary";
import { translate } from "@/locales/translate";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

import { RejectedRecordsCard } from "./RejectedRecordsCard";
import { SignOutCard } from "./SignOutCard";

const MISSING_THUMBNAILS_QUERY: JournalQuery<number> = {
  read: ({ database }) => countMissingThumbnails(database),
  isAffectedBy: ({ places, photoIds }) => places.length > 0 || photoIds.length > 0,
};

export function SignedInDetails({ summary }: { summary: SyncSummary }): ReactElement {
  const { pendingCount, rejectedRecords } = summary;
  const missingPhotoCount = useJournalQuery(MISSING_THUMBNAILS_QUERY);

  return (
    <>
      {rejectedRecords.length > 0 && <RejectedRecordsCard records={rejectedRecords} />}
      <Card>
        <Row
          title={translate("sync.lastSync")}
          value={useLastSyncLabel()}
          leading={<IconTile icon={Clock} />}
        />
        <Row
          title={translate("sync.changesWaiting")}
          value={formatCount(pendingCount)}
          leading={<IconTile icon={CloudUpload} />}
        />
        <Row
          title={translate("sync.photosWaiting")}
          value={formatCount(missingPhotoCount)}
          leading={<IconTile icon={ImageDown} />}
        />
      </Card>
      <SignOutCard
        unsentCount={pendingCount + rejectedRecords.length}
        missingPhotoCount={missingPhotoCount}
      />
    </>
  );
}

function formatCount(count: number): string {
  return count === 0 ? translate("sync.none") : count.toLocaleString("en-GB");
}
