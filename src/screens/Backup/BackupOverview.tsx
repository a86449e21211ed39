import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { countPhotosInUse } from "@/db/countPhotosInUse";
import { Footnote } from "@/features/documents/Footnote";
import { JournalSummaryCard } from "@/features/documents/JournalSummaryCard";
import { usePins } from "@/features/map/usePins";
import { translate } from "@/locales/translate";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";
import { useLists } from "@/state/useLists";
import { SPACING } from "@/theme/tokens";

const PHOTO_COUNT_QUERY: JournalQuery<number> = {
  read: ({ database }) => countPhotosInUse(database),
  isAffectedBy: ({ places }) => places.length > 0,
};

interface BackupOverviewProps {
  onBackUp(): void;
  onRestore(): void;
}

export function BackupOverview({ onBackUp, onRestore }: BackupOverviewProps): ReactElement {
  const pins = usePins(null);
  const { lists } = useLists();
  const photoCount = useJournalQuery(PHOTO_COUNT_QUERY);
  const isEmpty = pins.length === 0 && lists.every((list) => list.builtIn);

  return (
    <>
      <JournalSummaryCard pins={pins} listCount={lists.length} photoCount={photoCount} />
      <ActionCard
        icon={Archive}
        title={translate("backup.create.title")}
        description={translate(isEmpty ? "backup.create.empty" : "backup.create.description")}
      >
        {!isEmpty && <Button label={translate("backup.create.action")} onPress={onBackUp} />}
      </ActionCard>
      <ActionCard
        icon={ArchiveRestore}
        title={translate("backup.restore.title")}
        description={translate("backup.restore.description")}
      >
        <Button
          variant={isEmpty ? "primary" : "secondary"}
          label={translate("backup.restore.action")}
          onPress={onRestore}
        />
      </ActionCard>
      <Footnote>{translate("backup.footnote")}</Footnote>
    </>
  );
}

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}

function ActionCard({ icon, title, description, children }: ActionCardProps): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <Row
        emphasis="strong"
        title={title}
        subtitle={description}
        leading={<IconTile icon={icon} size={40} />}
        style={styles.row}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
