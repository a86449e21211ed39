import Copy from "lucide-react-native/icons/copy";
import Layers from "lucide-react-native/icons/layers";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import { useMemo, useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { useAnnouncement } from "@/components/useAnnouncement";
import { planMerge, type DuplicateChoice } from "@/features/backup/planMerge";
import type { Backup } from "@/features/backup/readBackup";
import { Footnote } from "@/features/documents/Footnote";
import { JournalSummaryCard } from "@/features/documents/JournalSummaryCard";
import { formatLongDate, toCalendarDate } from "@/lib/calendarDate";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

interface RestorePreviewProps {
  backup: Backup;
  onRestore(choice: DuplicateChoice): void;
  onCancel(): void;
}

export function RestorePreview({ backup, onRestore, onCancel }: RestorePreviewProps): ReactElement {
  const { journal, services } = useRuntime();
  const [isAskingAboutDuplicates, setIsAskingAboutDuplicates] = useState(false);
  const { places, lists } = useMemo(
    () => planMerge(journal, backup, "keep", services.clock.now()),
    [journal, backup, services],
  );
  const title = translate("backup.preview.title");
  const date = formatLongDate(toCalendarDate(Date.parse(backup.createdAt)));
  const rows = [
    { textKey: "newPlaces", icon: MapPinPlus, count: places.addedCount },
    { textKey: "duplicatePlaces", icon: Copy, count: places.duplicateCount },
    { textKey: "newLists", icon: Layers, count: lists.addedCount },
  ] as const;
  useAnnouncement(title);

  function requestRestore(): void {
    if (places.duplicateCount + lists.duplicateCount > 0) setIsAskingAboutDuplicates(true);
    else onRestore("keep");
  }

  return (
    <Screen
      title={title}
      onBack={onCancel}
      footer={<Button label={translate("backup.preview.action")} onPress={requestRestore} />}
    >
      <JournalSummaryCard
        pins={backup.places}
        listCount={backup.lists.length}
        photoCount={backup.photos.filter(({ stagedPath }) => stagedPath).length}
      />
      <SectionHeader title={translate("backup.preview.madeOn", { date })} />
      <Card>
        {rows.map(({ textKey, icon, count }) => (
          <Row
            key={textKey}
            title={translate(`backup.preview.${textKey}`)}
            value={count.toLocaleString("en-GB")}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      <Footnote>{translate("backup.preview.footnote")}</Footnote>
      <ConfirmDialog
        isVisible={isAskingAboutDuplicates}
        isDestructive
        title={translate("backup.duplicates.title")}
        message={translate("backup.duplicates.message", {
          records: describeRecords(places.duplicateCount, lists.duplicateCount),
        })}
        confirmLabel={translate("backup.duplicates.replace")}
        alternative={{
          label: translate("backup.duplicates.keep"),
          onPress: () => onRestore("keep"),
        }}
        onConfirm={() => onRestore("replace")}
        onCancel={() => setIsAskingAboutDuplicates(false)}
      />
    </Screen>
  );
}

function describeRecords(placeCount: number, listCount: number): string {
  const places = translate("common.placeCount", { count: placeCount });
  const lists = translate("documents.listCount", { count: listCount });
  if (placeCount === 0) return lists;
  return listCount === 0
    ? places
    : translate("backup.duplicates.placesAndLists", { places, lists });
}
