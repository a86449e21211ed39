import { router } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import type { RejectedRecord } from "@/db/findRejectedRecords";
import { translate } from "@/locales/translate";

const MAX_ROW_COUNT = 10;
const ENTITY_ICONS = { place: MapPin, list: Layers, photo: ImageIcon };

export function RejectedRecordsCard({ records }: { records: RejectedRecord[] }): ReactElement {
  const hiddenCount = records.length - MAX_ROW_COUNT;

  return (
    <Card>
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <Row
          key={`${record.entity}/${record.ownerId}`}
          emphasis="strong"
          title={record.title}
          subtitle={translate(`sync.rejected.${record.entity}`)}
          numberOfLines={2}
          leading={<IconTile icon={ENTITY_ICONS[record.entity]} tone="danger" />}
          hasChevron
          onPress={() => openEditor(record)}
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          titleColor="textMuted"
          title={translate("sync.rejected.more", { count: hiddenCount })}
        />
      )}
    </Card>
  );
}

function openEditor({ entity, ownerId }: RejectedRecord): void {
  const pathname = entity === "list" ? "/list-editor" : "/place/[id]/edit";
  router.navigate({ pathname, params: { id: ownerId } });
}
